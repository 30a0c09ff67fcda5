import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { AppText } from '../../components/atoms/AppText';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { Icon } from '../../components/atoms/Icon';
import { HeroCard } from '../../components/molecules/HeroCard';
import { BestStreak } from '../../components/organisms/dhikr/BestStreak';
import { weekdayOf } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import type { Wird } from '../../services/records/wirdRecords';

export function StreakHero({ wird: { streak, best, week } }: { wird: Wird }) {
  const { t, format } = useLocale();
  return (
    <HeroCard gap="lg">
      <Row wrap justify="space-between" align="flex-start">
        <Column accessible>
          <AppText variant="overline" ink="accent">
            {t('dhikr.wird.daysInARow')}
          </AppText>
          <Row gap="sm">
            <Icon icon={Flame} ink="accent" size={32} filled={streak > 0} />
            <AppText testID="streak" variant="display">
              {format.digits(streak)}
            </AppText>
          </Row>
        </Column>
        <BestStreak testID="best-streak" days={best} />
      </Row>
      <Row gap="none" justify="space-between">
        {week.map(({ date, isComplete }) => (
          <Column
            key={date}
            gap="xs"
            align="center"
            accessible
            role="img"
            aria-label={t(isComplete ? 'dhikr.wird.dayComplete' : 'dhikr.wird.dayOpen', {
              day: format.day(date, 'weekday'),
            })}
          >
            <Disc size={30} tone={isComplete ? 'bright' : 'veil'}>
              {isComplete && <Icon icon={Check} size={16} />}
            </Disc>
            <AppText variant="weekday" ink="muted">
              {format.weekday(weekdayOf(date), 'short')}
            </AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}
