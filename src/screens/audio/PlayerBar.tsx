import { useNowPlaying } from '../../store/audio/nowPlayingStore';
import { PlayingBar } from './player/PlayingBar';

/** It stands under every screen, so the rest of the audio code runs only once something plays. */
export function PlayerBar() {
  const playing = useNowPlaying(now => now.playing);
  return playing && <PlayingBar playing={playing} />;
}
