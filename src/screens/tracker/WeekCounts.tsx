import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { Grid } from '../../components/molecules/Grid';
import { HeroCard } from '../../components/molecules/HeroCard';
import { countOutcomes, OUTCOMES, type WeekLog } from '../../features/tracker/prayerLog';
import { useLocale } from '../../hooks/useLocale';

export function WeekCounts({ log }: { log: WeekLog }) {
  const { t, format } = useLocale();
  const counts = countOutcomes(log);
  const prayed = counts.on_time + counts.late;
  const logged = prayed + counts.missed;
  return (
    <HeroCard>
      <AppText variant="overline" ink="accent" role="heading" aria-level={2}>
        {t('tracker.counts')}
      </AppText>
      {logged > 0 ? (
        <Row wrap>
          <AppText variant="display">{format.digits(prayed)}</AppText>
          <AppText ink="muted">{t('tracker.prayed', { logged })}</AppText>
        </Row>
      ) : (
        <AppText ink="muted">{t('tracker.empty')}</AppText>
      )}
      <Grid phone={3} wide={3} gap="sm">
        {OUTCOMES.map(outcome => (
          <Card key={outcome} tone="veil" radius="field" padding="md" gap="none">
            <AppText variant="section" ink="accent" align="center" testID={`count-${outcome}`}>
              {format.digits(counts[outcome])}
            </AppText>
            <AppText variant="caption" align="center">
              {t(`tracker.outcomes.${outcome}`)}
            </AppText>
          </Card>
        ))}
      </Grid>
      {log.excused.length > 0 && (
        <AppText variant="small" ink="muted">
          {t('tracker.excusedDays', { days: t('dates.days', { count: log.excused.length }) })}
        </AppText>
      )}
    </HeroCard>
  );
}
