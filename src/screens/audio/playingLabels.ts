import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import Mic from 'lucide-react-native/icons/mic';
import Radio from 'lucide-react-native/icons/radio';
import { WHOLE_QURAN } from '../../features/audio/plan';
import type { Recitation } from '../../features/audio/playing';
import type { Locale } from '../../i18n/locale';

export const KIND_ICONS = { recitation: BookOpen, talk: Mic, radio: Radio, adhan: BellRing };

export function planSummary({ t, format }: Locale, { plan, step }: Recitation): string {
  const { rounds, takes, range } = plan;
  const { round, take } = step;
  const counts = format.facts(
    takes > 1 && t('audio.repeat.take', { take, takes }),
    rounds === Infinity
      ? t('audio.repeat.endlessRound', { round })
      : rounds > 1 && t('audio.repeat.round', { round, rounds }),
  );
  if (counts) return counts;
  return range === WHOLE_QURAN
    ? t('audio.repeat.off')
    : t('audio.repeat.until', { verse: format.verse(range.to) });
}
