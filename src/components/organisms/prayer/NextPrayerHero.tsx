import Clock from 'lucide-react-native/icons/clock';
import { METHOD_NAMES, type Timetable } from '../../../features/prayer';
import { useLocale } from '../../../hooks/useLocale';
import { usePeriod } from '../../../hooks/usePeriod';
import { useSetting } from '../../../store/settingsStore';
import { SPACE } from '../../../theme/metrics';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Column, Row } from '../../atoms/Flex';
import { Icon } from '../../atoms/Icon';
import { HeroCard } from '../../molecules/HeroCard';
import { ClockNotice } from './ClockNotice';
import { Countdown } from './Countdown';

const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;
const PILL = { paddingHorizontal: SPACE.xl, maxWidth: '100%' } as const;

type Props = { timetable: Timetable; onPress?: () => void; testID?: string };

export function NextPrayerHero({ timetable, ...card }: Props) {
  const { t, format } = useLocale();
  const method = METHOD_NAMES[useSetting('method')]!;
  const { last, next } = usePeriod(timetable);
  const { source, estimates } = timetable.on(next.day);
  const smallPrint = [
    last.name !== 'sunrise' && t('prayer.current', { prayer: t(`common.prayers.${last.name}`) }),
    source === 'mosque' ? t('prayer.mosque.title') : t(`prayer.methods.${method}`),
  ];

  return (
    <>
      <ClockNotice />
      <HeroCard {...card} style={CENTRED}>
        <Column gap="xs" style={{ alignSelf: 'stretch' }}>
          <AppText variant="overline" ink="muted" align="center">
            {t(estimates[next.name] ? 'prayer.nextEstimated' : 'prayer.next')}
          </AppText>
          <Row wrap align="baseline" justify="center" style={{ rowGap: 0 }}>
            <AppText variant="display" ink="heading">
              {t(`common.prayers.${next.name}`)}
            </AppText>
            <AppText variant="title" ink="accent">
              {format.time(next.at, timetable.zone)}
            </AppText>
          </Row>
        </Column>
        <Card tone="veil" radius="hero" padding="sm" style={PILL}>
          <Row gap="sm" wrap justify="center">
            <Icon icon={Clock} ink="accent" size={18} />
            <AppText variant="label">{t('prayer.beginsIn')}</AppText>
            <Countdown until={next.at} />
          </Row>
        </Card>
        <AppText variant="caption" ink="muted" align="center">
          {format.facts(...smallPrint)}
        </AppText>
      </HeroCard>
    </>
  );
}
