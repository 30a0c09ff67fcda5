import type { Services } from '../../services/services';
import { bindAudio } from '../../store/audio/nowPlayingStore';
import type { Unsubscribe } from '../../utils/signal';

/** There is nothing to stop: audio plays on after Android has closed the app's screens. */
export function startAudio(services: Services): Unsubscribe {
  bindAudio(services);
  return () => {};
}
