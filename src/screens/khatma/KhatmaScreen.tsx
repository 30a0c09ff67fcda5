import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Scale from 'lucide-react-native/icons/scale';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Flex';
import { HeroCard } from '../../components/molecules/HeroCard';
import { HowItWorks } from '../../components/molecules/HowItWorks';
import { Loaded } from '../../components/molecules/Loaded';
import { Section } from '../../components/molecules/Section';
import { ListScreen } from '../../components/organisms/ListScreen';
import { useToday } from '../../hooks/useClock';
import { useGrowingLimit } from '../../hooks/useGrowingLimit';
import { useLocale } from '../../hooks/useLocale';
import { useRecords } from '../../hooks/useRecords';
import { KHATMAS } from '../../services/database/tables';
import { readActiveKhatma, readPastKhatmas } from '../../services/records/khatmaRecords';
import { openPath } from '../../store/navigator';
import { ActiveKhatma } from './ActiveKhatma';
import { PastKhatmaRow } from './PastKhatmaRow';

const POINTS = [
  ['plan', CalendarDays],
  ['read', BookOpen],
  ['miss', Scale],
] as const;

function Invitation({ occasion }: { occasion: 'none' | 'completed' }) {
  const { t } = useLocale();
  return (
    <HeroCard gap="lg">
      <AppText variant="title" ink="heading" role="heading" aria-level={2}>
        {t(`khatma.${occasion}.title`)}
      </AppText>
      <AppText ink="muted">{t(`khatma.${occasion}.message`)}</AppText>
      <Row>
        <Button kind="gold" title={t('khatma.plan')} onPress={() => openPath('/khatma/new')} />
      </Row>
    </HeroCard>
  );
}

export function KhatmaScreen() {
  const { t } = useLocale();
  const today = useToday();
  const { limit, growPast } = useGrowingLimit();
  const query = useRecords(
    ['khatmas', limit],
    [KHATMAS],
    async records => ({
      active: await readActiveKhatma(records),
      past: await readPastKhatmas(records, limit),
    }),
    { keepPrevious: true },
  );
  const past = query.data?.past ?? [];
  const isJustDone = past[0]?.status === 'done' && past[0].endedOn === today;

  return (
    <ListScreen
      title={t('khatma.title')}
      caption={t('khatma.caption')}
      items={past}
      firstRows={1}
      keyOf={khatma => khatma.id}
      renderItem={khatma => <PastKhatmaRow khatma={khatma} />}
      onEndReached={() => growPast(past.length)}
      empty={null}
    >
      <Loaded query={query}>
        {({ active }) =>
          active ? (
            <ActiveKhatma khatma={active} />
          ) : (
            <Invitation occasion={isJustDone ? 'completed' : 'none'} />
          )
        }
      </Loaded>
      {query.data && !query.data.active && past.length === 0 && (
        <HowItWorks
          points={POINTS.map(([name, icon]) => ({
            icon,
            title: t(`khatma.how.${name}.title`),
            hint: t(`khatma.how.${name}.hint`),
          }))}
        />
      )}
      {past.length > 0 && <Section title={t('khatma.past.title')}>{null}</Section>}
    </ListScreen>
  );
}
