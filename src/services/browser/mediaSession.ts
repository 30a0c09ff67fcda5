import { isRecited, type PlayerEvent, type RemoteCommand, type Track } from '../audio/audioPlayer';

/** Names the track in the system's media controls, and offers the buttons that suit it. */
export function showInMediaSession(track: Track | null, emit: (event: PlayerEvent) => void) {
  const session = navigator.mediaSession;
  session.metadata = track && new MediaMetadata({ title: track.title, artist: track.artist });

  const isTalk = track?.kind === 'talk';
  const skips = isTalk || (!!track && isRecited(track));
  const offer = (action: MediaSessionAction, command: RemoteCommand, suits = !!track) =>
    session.setActionHandler(action, suits ? () => emit({ type: 'remote', command }) : null);
  offer('play', 'play');
  offer('pause', 'pause');
  offer('stop', 'stop');
  offer('nexttrack', 'next', skips);
  offer('previoustrack', 'previous', skips);
  session.setActionHandler(
    'seekto',
    isTalk ? ({ seekTime = 0 }) => emit({ type: 'remoteSeek', position: seekTime }) : null,
  );
}
