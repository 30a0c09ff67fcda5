import type * as Library from 'react-native-track-player';
import { JUMP_SECONDS } from '../../features/audio/playing';
import { isRecited, type PlayerEvent, type PlayerState, type Track } from '../audio/audioPlayer';

export type TrackLibrary = Pick<
  typeof Library,
  | 'default'
  | 'AndroidAudioContentType'
  | 'AppKilledPlaybackBehavior'
  | 'Capability'
  | 'Event'
  | 'PitchAlgorithm'
  | 'State'
>;

/** Lock-screen and headset buttons do nothing until the playback service passes them on. */
export function registerRemote(library: TrackLibrary, emit: (event: PlayerEvent) => void) {
  const { default: native, Event } = library;
  const commands = [
    [Event.RemotePlay, 'play'],
    [Event.RemotePause, 'pause'],
    [Event.RemoteStop, 'stop'],
    [Event.RemoteNext, 'next'],
    [Event.RemotePrevious, 'previous'],
    [Event.RemoteJumpForward, 'next'],
    [Event.RemoteJumpBackward, 'previous'],
  ] as const;

  // It never ends, because Android stops an app's timers in the background once no task is left.
  const serve = () =>
    new Promise<void>(() => {
      for (const [event, command] of commands) {
        native.addEventListener(event, () => emit({ type: 'remote', command }));
      }
      native.addEventListener(Event.RemoteSeek, ({ position }) =>
        emit({ type: 'remoteSeek', position }),
      );
    });
  let serving: Promise<void> | undefined;
  native.registerPlaybackService(() => () => (serving ??= serve()));
}

export async function setUp({ default: native, AndroidAudioContentType }: TrackLibrary) {
  // Android pauses speech for a notification's adhan, where music would play on under it.
  const options = {
    autoHandleInterruptions: true,
    androidAudioContentType: AndroidAudioContentType.Speech,
  };
  await native.setupPlayer(options).catch((error: { code?: string }) => {
    if (error.code !== 'player_already_initialized') throw error;
  });
}

/** Null when the player holds nothing that could sound. A paused one buffers too, after a seek. */
export async function stateOf({
  default: native,
  State,
}: TrackLibrary): Promise<PlayerState | null> {
  const { state } = await native.getPlaybackState();
  if (state === State.Playing) return 'playing';
  if (state === State.Paused) return 'paused';
  if (state !== State.Buffering && state !== State.Loading) return null;
  return (await native.getPlayWhenReady()) ? 'loading' : 'paused';
}

/** Always the whole object: the library resets whatever is left out. */
export function optionsFor(library: TrackLibrary, track: Track): Library.UpdateOptions {
  const { Play, Pause, Stop, SeekTo, SkipToNext, SkipToPrevious, JumpForward, JumpBackward } =
    library.Capability;
  const isTalk = track.kind === 'talk';
  const buttons = [
    Play,
    Pause,
    ...(isRecited(track) ? [SkipToPrevious, SkipToNext] : []),
    ...(isTalk ? [JumpBackward, JumpForward] : []),
  ];
  return {
    capabilities: [...buttons, Stop, ...(isTalk ? [SeekTo] : [])],
    compactCapabilities: buttons,
    forwardJumpInterval: JUMP_SECONDS,
    backwardJumpInterval: JUMP_SECONDS,
    progressUpdateEventInterval: isRecited(track) ? 0.05 : 1,
    android: {
      appKilledPlaybackBehavior: library.AppKilledPlaybackBehavior.PausePlayback,
      stopForegroundGracePeriod: 30,
    },
  };
}
