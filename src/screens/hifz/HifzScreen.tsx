import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Plus from 'lucide-react-native/icons/plus';
import { AppText } from '../../components/atoms/AppText';
import { Row } from '../../components/atoms/Flex';
import { IconButton } from '../../components/atoms/IconButton';
import { HeroCard } from '../../components/molecules/HeroCard';
import { HowItWorks } from '../../components/molecules/HowItWorks';
import { Loaded } from '../../components/molecules/Loaded';
import { OnwardButton } from '../../components/molecules/OnwardButton';
import { Section } from '../../components/molecules/Section';
import { ListScreen } from '../../components/organisms/ListScreen';
import { versesOf, type Portion } from '../../features/hifz/portion';
import { dueOn } from '../../features/hifz/revision';
import { useToday } from '../../hooks/useClock';
import { useGrowingLimit } from '../../hooks/useGrowingLimit';
import { useLocale } from '../../hooks/useLocale';
import { useRecords } from '../../hooks/useRecords';
import { versesLabel } from '../../i18n/labels/rangeLabel';
import { HIFZ_PORTIONS } from '../../services/database/tables';
import { readSchedule } from '../../services/records/hifzRecords';
import { openPath } from '../../store/navigator';
import { useSetting } from '../../store/settingsStore';
import { CeilingButton } from './CeilingButton';
import { openReview, PortionRow } from './PortionRow';

const POINTS = [
  ['listen', Headphones],
  ['recite', EyeOff],
  ['rate', CalendarCheck],
] as const;

const addOne = () => openPath('/hifz/new');

function NextUp({ next, due }: { next?: Portion; due: number }) {
  const locale = useLocale();
  const { t, format } = locale;
  const ceilingDays = useSetting('hifzCeilingDays');
  const state = !next ? 'none' : due > 0 ? 'due' : 'rested';
  return (
    <HeroCard>
      <AppText variant="title" ink="heading" role="heading" aria-level={2}>
        {t(`hifz.hero.${state}`, { count: due })}
      </AppText>
      <AppText ink="muted">
        {t(`hifz.hero.${state}Note`, {
          verses: next && versesLabel(locale, versesOf(next)),
          date: next && format.day(dueOn(next, ceilingDays), 'weekday'),
        })}
      </AppText>
      {state !== 'rested' && (
        <Row>
          <OnwardButton
            title={t(next ? 'hifz.hero.start' : 'hifz.add')}
            onPress={() => (next ? openReview(next) : addOne())}
          />
        </Row>
      )}
    </HeroCard>
  );
}

export function HifzScreen() {
  const { t } = useLocale();
  const today = useToday();
  const ceilingDays = useSetting('hifzCeilingDays');
  const { limit, growPast } = useGrowingLimit();
  const wanted = { today, ceilingDays, limit };
  const query = useRecords(
    ['hifz', wanted],
    [HIFZ_PORTIONS],
    records => readSchedule(records, wanted),
    {
      keepPrevious: true,
    },
  );
  const { portions = [], total = 0 } = query.data ?? {};

  return (
    <ListScreen
      title={t('hifz.title')}
      caption={t('hifz.caption')}
      actions={
        total > 0 && (
          <>
            <CeilingButton />
            <IconButton icon={Plus} tone="emerald" label={t('hifz.add')} onPress={addOne} />
          </>
        )
      }
      items={portions}
      firstRows={4}
      keyOf={portion => portion.id}
      renderItem={portion => <PortionRow portion={portion} today={today} />}
      onEndReached={() => growPast(portions.length)}
      empty={null}
    >
      <Loaded query={query}>{({ due }) => <NextUp next={portions[0]} due={due} />}</Loaded>
      {query.data?.total === 0 && (
        <HowItWorks
          points={POINTS.map(([name, icon]) => ({
            icon,
            title: t(`hifz.how.${name}.title`),
            hint: t(`hifz.how.${name}.hint`),
          }))}
        />
      )}
      {total > 0 && <Section title={t('hifz.portions', { count: total })}>{null}</Section>}
    </ListScreen>
  );
}
