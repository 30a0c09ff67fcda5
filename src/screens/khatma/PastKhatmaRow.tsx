import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '../../components/atoms/IconButton';
import { ListRow } from '../../components/molecules/ListRow';
import { pagesInPlan, type Khatma } from '../../features/khatma/khatma';
import { daysBetween } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useRemoveRecord } from '../../hooks/useRemoveRecord';
import { KHATMAS } from '../../services/database/tables';

export function PastKhatmaRow({ khatma }: { khatma: Khatma }) {
  const { t, format } = useLocale();
  const remove = useRemoveRecord(KHATMAS, t('khatma.past.removed'));
  const isDone = khatma.status === 'done';
  const endedOn = khatma.endedOn!;
  const title = t(isDone ? 'khatma.past.done' : 'khatma.past.abandoned', {
    date: format.day(endedOn),
  });
  return (
    <ListRow
      tone="card"
      icon={isDone ? CheckCheck : CircleOff}
      title={title}
      hint={t('khatma.past.summary', {
        part: khatma.pagesRead,
        whole: pagesInPlan(khatma),
        days: t('dates.days', { count: Math.max(1, daysBetween(khatma.startDate, endedOn) + 1) }),
      })}
      actions={
        <IconButton
          icon={Trash}
          ink="muted"
          label={`${t('common.delete')}: ${title}`}
          onPress={() => remove(khatma.id)}
        />
      }
    />
  );
}
