import type { ContentSource } from '../../services/content/contentSource';
import { currentLocale } from '../settingsStore';
import { showToast } from '../toastStore';
import { useNowPlaying } from './nowPlayingStore';
import { playAdhan, stopPlayback } from './playback';

const titleOf = ({ playing }: ReturnType<typeof useNowPlaying.getState>) =>
  playing?.kind === 'adhan' ? playing.title : null;

/** The title of the bundled sound that the player holds, if it holds one. */
export const useSoundTitle = () => useNowPlaying(titleOf);

/** Plays a bundled sound on the app's one player, so that two adhans never overlap. */
export const playSoundFile = (content: ContentSource, file: string, title: string) =>
  content.url(file).then(
    url => playAdhan({ url, title }),
    () => showToast(currentLocale().t('common.loadFailed.title')),
  );

/** Leaves alone whatever the user has started since. */
export function stopSoundTitled(title: string) {
  if (titleOf(useNowPlaying.getState()) === title) stopPlayback();
}
