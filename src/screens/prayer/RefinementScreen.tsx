import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { AppText } from '../../components/atoms/AppText';
import { HowItWorks } from '../../components/molecules/HowItWorks';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { ListScreen } from '../../components/organisms/ListScreen';
import { WithTimetable, type Located } from '../../components/organisms/prayer/WithTimetable';
import { calculationOf } from '../../features/prayer/calculationOf';
import { rejectedDifferences } from '../../features/prayer/refinement';
import { MINUTE_MS } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useRefinement } from '../../store/refinementStore';
import { useSettings } from '../../store/settingsStore';
import { RefinementStatus } from './RefinementStatus';
import { ServiceAddressForm } from './ServiceAddressForm';

const POINTS = [
  ['month', CalendarDays],
  ['close', ShieldCheck],
  ['offline', WifiOff],
] as const;

function Refinement({ timetable: { zone } }: Located) {
  const { t, format } = useLocale();
  const calculation = useSettings(useShallow(calculationOf));
  const cache = useRefinement(state => state.cache);
  const rejected = useMemo(
    () => (calculation && cache ? rejectedDifferences(calculation, cache.days) : []),
    [calculation, cache],
  );

  return (
    <ListScreen
      narrow
      title={t('prayer.online.title')}
      columns={{ phone: 1, wide: 1 }}
      items={rejected}
      keyOf={({ day, name }) => `${day} ${name}`}
      renderItem={({ day, name, device, online }) => (
        <ListRow
          tone="panel"
          testID="rejected-difference"
          title={t('prayer.online.entry', {
            prayer: t(`common.prayers.${name}`),
            day: format.day(day, 'short'),
          })}
          hint={t('prayer.online.difference', {
            device: format.time(device, zone),
            online: format.time(online, zone),
          })}
          value={t('dates.minutes', { count: Math.ceil(Math.abs(online - device) / MINUTE_MS) })}
        />
      )}
      empty={null}
    >
      <RefinementStatus />
      <ServiceAddressForm />
      {!cache && (
        <HowItWorks
          points={POINTS.map(([name, icon]) => ({
            icon,
            title: t(`prayer.online.how.${name}.title`),
            hint: t(`prayer.online.how.${name}.hint`),
          }))}
        />
      )}
      {cache && (
        <Section title={t('prayer.online.log')}>
          <AppText variant="small" ink="muted">
            {t(rejected.length > 0 ? 'prayer.online.logHint' : 'prayer.online.logEmpty')}
          </AppText>
        </Section>
      )}
    </ListScreen>
  );
}

export function RefinementScreen() {
  return <WithTimetable title={useLocale().t('prayer.online.title')} screen={Refinement} />;
}
