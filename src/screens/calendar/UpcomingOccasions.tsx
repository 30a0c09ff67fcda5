import { useState } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Disc } from '../../components/atoms/Disc';
import { Column, Row } from '../../components/atoms/Flex';
import { Tag } from '../../components/atoms/Tag';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { upcomingOccasions, type Occasion } from '../../features/calendar';
import { daysBetween, type Day } from '../../features/time';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../theme/useTheme';

const SHOWN_AT_FIRST = 4;

type Props = { today: Day; offset: number; onChoose: (day: Day) => void };

export function UpcomingOccasions({ today, offset, onChoose }: Props) {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const [showsAll, setShowsAll] = useState(false);
  const [next, ...later] = upcomingOccasions(today, offset) as [Occasion, ...Occasion[]];

  const dayOf = ({ day, beginsOn }: Occasion) =>
    beginsOn === day
      ? format.day(day, 'full')
      : t('calendar.eveOf', { day: format.day(beginsOn, 'weekday') });
  const waitFor = ({ beginsOn }: Occasion) =>
    beginsOn <= today
      ? t('dates.today')
      : t('calendar.inDays', { count: daysBetween(today, beginsOn) });

  return (
    <Column gap="xl">
      <HeroCard testID="next-event">
        <Row justify="space-between" wrap>
          <AppText variant="overline" ink="accent" role="heading" aria-level={2}>
            {t('calendar.next')}
          </AppText>
          <Tag tone="bright" text={waitFor(next)} />
        </Row>
        <AppText variant="title">{t(`calendar.occasions.${next.id}.title`)}</AppText>
        <Column>
          <AppText variant="strong" ink="accent">
            {format.hijri(next.date)}
          </AppText>
          <AppText>{dayOf(next)}</AppText>
        </Column>
        <AppText variant="small" ink="muted">
          {t(`calendar.occasions.${next.id}.about`)}
        </AppText>
      </HeroCard>
      <Section title={t('calendar.upcoming')}>
        {later.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(occasion => (
          <ListRow
            key={occasion.id}
            tone="panel"
            leading={
              !isCramped && (
                <Disc tone="gold">
                  <AppText variant="cellFigure" ink="accent">
                    {format.digits(occasion.date.day)}
                  </AppText>
                </Disc>
              )
            }
            title={t(`calendar.occasions.${occasion.id}.title`)}
            hint={dayOf(occasion)}
            onPress={() => onChoose(occasion.day)}
          >
            <Row wrap justify="space-between" style={{ alignSelf: 'stretch', rowGap: 0 }}>
              <AppText variant="caption" ink="muted">
                {format.hijri(occasion.date)}
              </AppText>
              <AppText variant="caption" ink="accent">
                {waitFor(occasion)}
              </AppText>
            </Row>
          </ListRow>
        ))}
        <Button
          compact
          kind="plain"
          title={t(showsAll ? 'calendar.showFewer' : 'calendar.showAll')}
          onPress={() => setShowsAll(!showsAll)}
        />
      </Section>
    </Column>
  );
}
