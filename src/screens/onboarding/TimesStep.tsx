import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { RowGroup } from '../../components/molecules/Section';
import { AlertsNotice } from '../../components/organisms/alerts/AlertsNotice';
import { AllPrayersSwitch } from '../../components/organisms/alerts/AllPrayersSwitch';
import { MethodRows } from '../../components/organisms/prayer/MethodRows';
import { TIME_NAMES } from '../../features/prayer';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { usePlaceName } from '../../hooks/usePlaceName';
import { useTimetable } from '../../hooks/useTimetable';
import { StepFrame } from './StepFrame';

/** Follows the choices under it, so that they can be held against the mosque's times. */
function TimesPreview({ name }: { name: string }) {
  const { t, format } = useLocale();
  const timetable = useTimetable();
  const today = useToday(timetable?.zone);
  if (!timetable) return null;
  const times = timetable.on(today);
  return (
    <HeroCard>
      <AppText variant="overline" ink="accent">
        {t('onboarding.times.today', { name })}
      </AppText>
      <Grid phone={3} wide={3}>
        {TIME_NAMES.map(time => (
          <Column key={time} accessible>
            <AppText variant="caption" ink="muted">
              {t(`common.prayers.${time}`)}
            </AppText>
            <AppText variant="subtitle" testID={`preview-${time}`}>
              {format.time(times[time], timetable.zone)}
            </AppText>
          </Column>
        ))}
      </Grid>
    </HeroCard>
  );
}

export function TimesStep({ onBack, onDone }: { onBack: () => void; onDone: () => unknown }) {
  const { t } = useLocale();
  const name = usePlaceName();
  return (
    <StepFrame
      step={3}
      emblem="clock"
      isDense={!!name}
      title={t('onboarding.times.title')}
      accent={t('onboarding.times.accent')}
      message={t(name ? 'onboarding.times.message' : 'onboarding.times.withoutPlace')}
      onBack={onBack}
      footer={<Button title={t('onboarding.times.finish')} onPress={onDone} />}
    >
      <Column gap="md">
        {!!name && <TimesPreview name={name} />}
        <RowGroup>
          <MethodRows />
        </RowGroup>
        {!!name && <AllPrayersSwitch />}
        {!!name && <AlertsNotice />}
      </Column>
    </StepFrame>
  );
}
