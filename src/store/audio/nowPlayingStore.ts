import { create } from 'zustand';
import type { Playing } from '../../features/audio/playing';
import type { PlayerState } from '../../services/audio/audioPlayer';
import type { Services } from '../../services/services';

type NowPlaying = {
  playing: Playing | null;
  status: PlayerState | 'offline';
  /** When the sleep timer runs out, and the length that it was set to. */
  sleep: { at: number; minutes: number } | null;
};

/** All of the audio code that runs before something plays. */
export const useNowPlaying = create<NowPlaying>(() => ({
  playing: null,
  status: 'paused',
  sleep: null,
}));

/** Whole seconds of a talk or the adhan. The duration is 0 while unknown. */
export const usePlayedTime = create(() => ({ position: 0, duration: 0 }));

export function showPlayedTime(seconds: number, length: number) {
  const [position, duration] = [Math.floor(seconds), Math.floor(length)];
  const shown = usePlayedTime.getState();
  if (position === shown.position && duration === shown.duration) return;
  usePlayedTime.setState({ position, duration });
}

let bound: Services;

export const bindAudio = (services: Services) => void (bound = services);

export const boundServices = () => bound;
