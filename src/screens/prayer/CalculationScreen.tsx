import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { ChoiceList } from '../../components/molecules/ChoiceList';
import { Grid } from '../../components/molecules/Grid';
import { NumberField } from '../../components/molecules/NumberField';
import { RowGroup, Section } from '../../components/molecules/Section';
import { MethodRows } from '../../components/organisms/prayer/MethodRows';
import { WithTimetable, type Located } from '../../components/organisms/prayer/WithTimetable';
import { Screen } from '../../components/organisms/Screen';
import { methodOf, PRAYERS } from '../../features/prayer';
import { LARGEST_OFFSET, NIGHT_RULES, PRAYER_SETTINGS } from '../../features/prayer/settings';
import { nightRuleAt } from '../../features/prayer/twilight';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { saveSettings, useSetting } from '../../store/settingsStore';

function NightRuleChoice({ lat }: { lat: number }) {
  const { t } = useLocale();
  const chosen = useSetting('nightRule');
  const method = methodOf(useSetting('method'), useSetting('customAngles'));
  const use = method.isSeasonal
    ? 'ownRule'
    : nightRuleAt(lat, method, chosen)
      ? 'needed'
      : 'notNeeded';
  return (
    <Section title={t('prayer.night.title')} note={t(`prayer.night.${use}`)}>
      {use === 'needed' && (
        <ChoiceList
          label={t('prayer.night.title')}
          options={NIGHT_RULES.map(value => ({
            value,
            label: t(`prayer.night.rules.${value}`),
            hint: t(`prayer.night.hints.${value}`),
          }))}
          value={chosen}
          waitsForPress={false}
          onChange={nightRule => saveSettings({ nightRule })}
        />
      )}
    </Section>
  );
}

function OffsetFields({ timetable }: Pick<Located, 'timetable'>) {
  const { t, format } = useLocale();
  const offsets = useSetting('prayerOffsets');
  const times = timetable.on(useToday(timetable.zone));
  const reset = () => saveSettings({ prayerOffsets: PRAYER_SETTINGS.prayerOffsets.initial });
  return (
    <Section title={t('prayer.offsets.title')} note={t('prayer.offsets.note')}>
      {PRAYERS.map(prayer => (
        <NumberField
          key={prayer}
          testID={`offset-${prayer}`}
          label={t('prayer.offsets.label', {
            prayer: t(`common.prayers.${prayer}`),
            time: format.time(times[prayer], timetable.zone),
          })}
          value={offsets[prayer]}
          min={-LARGEST_OFFSET}
          max={LARGEST_OFFSET}
          onChange={minutes =>
            minutes !== null && saveSettings({ prayerOffsets: { ...offsets, [prayer]: minutes } })
          }
        />
      ))}
      {PRAYERS.some(prayer => offsets[prayer] !== 0) && (
        <Button compact kind="soft" title={t('prayer.offsets.reset')} onPress={reset} />
      )}
    </Section>
  );
}

function Calculation({ timetable, place }: Located) {
  const { t } = useLocale();
  return (
    <Screen title={t('prayer.calculation.title')}>
      <Grid gap="xl">
        <Column gap="xl">
          <RowGroup title={t('prayer.calculation.authority')} note={t('prayer.calculation.note')}>
            <MethodRows />
          </RowGroup>
          <NightRuleChoice lat={place.lat} />
        </Column>
        <OffsetFields timetable={timetable} />
      </Grid>
    </Screen>
  );
}

export function CalculationScreen() {
  return <WithTimetable title={useLocale().t('prayer.calculation.title')} screen={Calculation} />;
}
