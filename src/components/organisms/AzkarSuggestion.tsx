import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { setForHour } from '../../features/dhikr/azkarHour';
import type { AzkarSet } from '../../features/texts';
import { dayAt, minutesAt } from '../../features/time';
import { useAzkarStatus } from '../../hooks/useAzkarSession';
import { useClock } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useAzkarSets } from '../../hooks/useTexts';
import { useTimetable } from '../../hooks/useTimetable';
import { openPath } from '../../store/navigator';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Disc } from '../atoms/Disc';
import { Column, Row } from '../atoms/Flex';
import { Icon } from '../atoms/Icon';
import { HeroCard } from '../molecules/HeroCard';
import { Loaded } from '../molecules/Loaded';

type Props = { hero?: boolean };

function useSetForNow() {
  const timetable = useTimetable();
  return useClock((now, phoneZone) => {
    if (!timetable) return setForHour(minutesAt(now, phoneZone));
    const { zone } = timetable;
    const times = timetable.on(dayAt(now, zone));
    return setForHour(minutesAt(now, zone), prayer => minutesAt(times[prayer], zone));
  });
}

function Suggested({ set, hero }: Props & { set: AzkarSet }) {
  const { t, language } = useLocale();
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
  const id = useSetForNow();
  return (
    <Loaded query={useAzkarSets()}>
      {sets => <Suggested set={sets.find(set => set.id === id) ?? sets[0]!} hero={hero} />}
    </Loaded>
  );
}
