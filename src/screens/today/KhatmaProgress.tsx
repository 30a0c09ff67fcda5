import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Tag } from '../../components/atoms/Tag';
import { Tile } from '../../components/molecules/Tile';
import { fractionRead, shareOn } from '../../features/khatma/progress';
import { useActiveKhatma } from '../../hooks/useActiveKhatma';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { pagesLabel } from '../../i18n/labels/rangeLabel';
import { openPath } from '../../store/navigator';

/** The active khatma at a glance, or nothing if there is none. */
export function KhatmaProgress() {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const khatma = useActiveKhatma().data;
  if (!khatma) return null;

  const { phase, firstPage, lastPage } = shareOn(khatma, today);
  const fraction = fractionRead(khatma);
  return (
    <Tile
      testID="khatma-progress"
      icon={BookOpenCheck}
      title={t('khatma.title')}
      hint={t(`khatma.glance.${phase}`, {
        pages: pagesLabel(locale, firstPage, lastPage),
        date: format.day(khatma.startDate),
      })}
      badge={<Tag text={format.percent(fraction)} />}
      onPress={() => openPath('/khatma')}
    >
      <ProgressBar fraction={fraction} label={t('khatma.progress')} />
    </Tile>
  );
}
