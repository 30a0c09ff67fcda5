import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { setForClock, setForPeriod } from '../../../features/dhikr/azkarHour';
import { isFinished } from '../../../features/dhikr/azkarSession';
import { periodAt } from '../../../features/prayer';
import type { AzkarSet, AzkarSetId } from '../../../features/texts';
import { minutesAt } from '../../../features/time';
import { useAzkarSession, useAzkarStatus } from '../../../hooks/useAzkarSession';
import { useClock } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useAzkarSets } from '../../../hooks/useTexts';
import { useTimetable } from '../../../hooks/useTimetable';
import { openPath } from '../../../store/navigator';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Disc } from '../../atoms/Disc';
import { Column, Row } from '../../atoms/Flex';
import { Icon } from '../../atoms/Icon';
import { HeroCard } from '../../molecules/HeroCard';
import { Loaded } from '../../molecules/Loaded';

type Props = { hero?: boolean };

function useSetForNow(sets: AzkarSet[]): AzkarSet {
  const setOf = (id: AzkarSetId) => sets.find(set => set.id === id)!;
  const timetable = useTimetable();
  const isSaid = isFinished(setOf('after-prayer'), useAzkarSession(setOf('after-prayer')));
  return useClock((now, zone) =>
    setOf(
      timetable
        ? setForPeriod(periodAt(timetable, now), now, isSaid)
        : setForClock(minutesAt(now, zone)),
    ),
  );
}

function Suggested({ sets, hero }: Props & { sets: AzkarSet[] }) {
  const { t, language } = useLocale();
  const set = useSetForNow(sets);
  const status = useAzkarStatus(set);
  const Surface = hero ? HeroCard : Card;
  return (
    <Surface
      testID="azkar-suggestion"
      tone={hero ? 'emerald' : 'gold'}
      onPress={() => openPath(`/azkar/${set.id}`)}
      style={hero && { flexGrow: 1, justifyContent: 'center' }}
    >
      <Row>
        <Column grow gap="xs">
          <AppText variant="overline" ink="accent">
            {t('dhikr.azkar.forNow')}
          </AppText>
          <AppText variant={hero ? 'title' : 'section'} ink="heading">
            {set.title[language]}
          </AppText>
          <AppText variant="small" ink="muted">
            {status.text}
          </AppText>
        </Column>
        <Disc tone={hero ? 'bright' : 'emerald'} size={52}>
          <Icon icon={status.isDone ? Check : ArrowRight} mirrors={!status.isDone} />
        </Disc>
      </Row>
    </Surface>
  );
}

/** The azkar that fit the hour: by the prayer times, or by the clock until a place is chosen. */
export function AzkarSuggestion({ hero }: Props) {
  return <Loaded query={useAzkarSets()}>{sets => <Suggested sets={sets} hero={hero} />}</Loaded>;
}
