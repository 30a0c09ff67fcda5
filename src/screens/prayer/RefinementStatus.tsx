import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { HeroCard } from '../../components/molecules/HeroCard';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { refineTimes, useRefinement } from '../../store/refinementStore';
import { useSetting } from '../../store/settingsStore';

export function RefinementStatus() {
  const { t, format } = useLocale();
  const services = useServices();
  const isOn = useSetting('timesService') !== null;
  const { status, cache } = useRefinement();
  const state = !isOn ? 'off' : status === 'idle' ? (cache ? 'answered' : 'asking') : status;
  const lastDay = cache?.days.at(-1)?.date;

  return (
    <HeroCard testID="refinement-status">
      <AppText variant="section" ink="heading" aria-live="polite">
        {t(`prayer.online.states.${state}`)}
      </AppText>
      <AppText variant="small" ink="muted">
        {t(state === 'offline' ? 'prayer.online.failed' : 'prayer.online.rule')}
      </AppText>
      {lastDay && (
        <AppText variant="label" ink="accent">
          {t('prayer.online.keptUntil', { day: format.day(lastDay) })}
        </AppText>
      )}
      {isOn && (
        <Button
          kind="gold"
          title={t('prayer.online.askAgain')}
          disabled={state === 'asking'}
          onPress={() => refineTimes(services, { again: true })}
        />
      )}
    </HeroCard>
  );
}
