import Trash from 'lucide-react-native/icons/trash';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { ListRow } from '../../components/molecules/ListRow';
import { versesOf, type Portion } from '../../features/hifz/portion';
import { dueOn } from '../../features/hifz/revision';
import { PAGES } from '../../features/quran';
import { daysBetween, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useRemoveRecord } from '../../hooks/useRemoveRecord';
import { dayLabel } from '../../i18n/labels/dayLabel';
import { pagesLabel, versesLabel } from '../../i18n/labels/rangeLabel';
import type { Locale } from '../../i18n/locale';
import { HIFZ_PORTIONS } from '../../services/database/tables';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { ListenButton } from './ListenButton';

export const openReview = ({ id }: Portion) => openPath(`/hifz/review/${encodeURIComponent(id)}`);

function dueLabel(locale: Locale, due: Day, today: Day): string {
  const wait = daysBetween(today, due);
  if (wait < 0) return locale.t('hifz.due.late', { count: -wait });
  if (wait <= 1) return locale.t(wait === 0 ? 'hifz.due.today' : 'hifz.due.tomorrow');
  return locale.t('hifz.due.on', { date: dayLabel(locale, due, today) });
}

export function PortionRow({ portion, today }: { portion: Portion; today: Day }) {
  const locale = useLocale();
  const { t } = locale;
  const remove = useRemoveRecord(HIFZ_PORTIONS, t('hifz.removed'));
  const due = dueOn(portion, useSetting('hifzCeilingDays'));
  const verses = versesOf(portion);
  const name = versesLabel(locale, verses);
  return (
    <ListRow
      testID="portion"
      tone={due <= today ? 'gold' : 'card'}
      title={name}
      hint={pagesLabel(locale, PAGES.of(verses.from), PAGES.of(verses.to))}
      onPress={() => openReview(portion)}
      actions={
        <>
          <ListenButton verses={verses} />
          <IconButton
            icon={Trash}
            ink="muted"
            label={`${t('common.delete')}: ${name}`}
            onPress={() => remove(portion.id)}
          />
        </>
      }
    >
      <AppText variant="label" ink="accent">
        {dueLabel(locale, due, today)}
      </AppText>
    </ListRow>
  );
}
