import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Flex';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Grid } from '../../components/molecules/Grid';
import { pagesInPlan, type Khatma } from '../../features/khatma/khatma';
import { endDateOf, fractionRead, type Share } from '../../features/khatma/progress';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { dayLabel } from '../../i18n/labels/dayLabel';
import { Figure } from './Figure';

export function ProgressPanel({ khatma, share }: { khatma: Khatma; share: Share }) {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  return (
    <Card
      tone="panel"
      radius="hero"
      gap="lg"
      style={{ flexGrow: 1, justifyContent: 'space-between' }}
    >
      <Row justify="space-between" wrap>
        <AppText variant="subtitle" ink="heading" role="heading" aria-level={2}>
          {t('khatma.progress')}
        </AppText>
        <AppText variant="section" ink="heading">
          {format.percent(fractionRead(khatma))}
        </AppText>
      </Row>
      <ProgressBar fraction={fractionRead(khatma)} label={t('khatma.progress')} height={14} />
      <Grid phone={2}>
        <Figure
          testID="khatma-read"
          label={t('khatma.pagesRead')}
          value={t('khatma.outOf', { part: khatma.pagesRead, whole: pagesInPlan(khatma) })}
        />
        <Figure
          testID="khatma-pace"
          label={t(share.phase === 'overdue' ? 'khatma.pagesLeft' : 'khatma.pagesADay')}
          value={format.digits(share.pages)}
        />
        <Figure label={t('khatma.daysLeft')} value={format.digits(share.daysLeft)} />
        <Figure
          testID="khatma-end"
          label={t('khatma.endDate')}
          value={dayLabel(locale, endDateOf(khatma), today)}
        />
      </Grid>
    </Card>
  );
}
