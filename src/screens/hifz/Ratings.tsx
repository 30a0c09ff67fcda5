import Check from 'lucide-react-native/icons/check';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { Grid } from '../../components/molecules/Grid';
import { RATINGS, type Portion } from '../../features/hifz/portion';
import { rated } from '../../features/hifz/revision';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useWrite } from '../../hooks/useRecords';
import { useReturnTo } from '../../hooks/useReturnTo';
import { useServices } from '../../hooks/useServices';
import { dayLabel } from '../../i18n/labels/dayLabel';
import { HIFZ_PORTIONS } from '../../services/database/tables';
import { useSetting } from '../../store/settingsStore';
import { showToast } from '../../store/toastStore';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const NAMES = { 1: 'forgot', 2: 'hard', 3: 'good', 4: 'easy' } as const;

/** The four ratings, each with the date that it would give. */
export function Ratings({ portion }: { portion: Portion }) {
  const locale = useLocale();
  const { t } = locale;
  const { haptics } = useServices();
  const { textScale } = useTheme();
  const today = useToday();
  const ceilingDays = useSetting('hifzCeilingDays');
  const write = useWrite();
  const showList = useReturnTo('/hifz');
  const given = portion.ratedOn === today ? portion.lastRating : null;
  const store = (record: Portion) => write(records => records.put(HIFZ_PORTIONS, record));

  async function choose(outcome: Portion, date: string) {
    if (!(await store(outcome))) return;
    haptics.pulse('success');
    showToast(t('hifz.review.scheduled', { date }), () => store(portion));
    showList();
  }

  return (
    <Column gap="sm">
      <AppText variant="label" ink="heading" role="heading" aria-level={2}>
        {t(given ? 'hifz.review.rateAgain' : 'hifz.review.rate')}
      </AppText>
      <Grid phone={textScale > 1 ? 2 : 4} gap="sm">
        {RATINGS.map(rating => {
          const outcome = rated(portion, rating, today, ceilingDays);
          const name = t(`hifz.ratings.${NAMES[rating]}`, { rating });
          const date = dayLabel(locale, outcome.dueDate, today);
          const isGiven = rating === given;
          return (
            <Card
              key={rating}
              tone={isGiven ? 'emerald' : 'card'}
              radius="field"
              padding="none"
              gap="none"
              label={t(isGiven ? 'hifz.review.given' : 'hifz.review.gives', { name, date })}
              style={{ flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.md }}
              onPress={() => choose(outcome, date)}
            >
              <Row gap="xs" justify="center" wrap>
                {isGiven && <Icon icon={Check} size={14} />}
                <AppText variant="label" ink="heading" align="center">
                  {name}
                </AppText>
              </Row>
              <AppText variant="caption" ink="accent" align="center">
                {date}
              </AppText>
            </Card>
          );
        })}
      </Grid>
    </Column>
  );
}
