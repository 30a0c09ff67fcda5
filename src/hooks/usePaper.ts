import { useSetting } from '../store/settingsStore';
import { PAPERS } from '../theme/papers';
import { useTheme } from '../theme/useTheme';

/** The palette of the paper that the Quran is read on. */
export function usePaper() {
  const { scheme } = useTheme();
  const chosen = useSetting('paper');
  return PAPERS[chosen !== 'theme' ? chosen : scheme === 'dark' ? 'night' : 'cream'];
}
