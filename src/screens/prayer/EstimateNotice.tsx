import { Notice } from '../../components/molecules/Notice';
import { TIME_NAMES, type Timetable } from '../../features/prayer';
import type { Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';

/** Says why a day's estimated times were moved, and when each truly falls. */
export function EstimateNotice({ timetable, day }: { timetable: Timetable; day: Day }) {
  const { t, format } = useLocale();
  const { estimates } = timetable.on(day);
  const moved = TIME_NAMES.flatMap(name => (estimates[name] ? [{ name, ...estimates[name] }] : []));
  if (!moved[0]) return null;

  const truths = moved.map(({ name, trueTime }) => {
    const prayer = t(`common.prayers.${name}`);
    return trueTime === null
      ? t('prayer.estimate.noTrueTime', { prayer })
      : t('prayer.estimate.trueTime', { prayer, time: format.time(trueTime, timetable.zone) });
  });
  return (
    <Notice
      title={t('prayer.estimate.title')}
      message={[t(`prayer.estimate.${moved[0].rule}`), ...truths].join('\n')}
    />
  );
}
