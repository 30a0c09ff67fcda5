import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../hooks/useLocale';
import { SPACE, TARGET } from '../../../theme/metrics';
import { EVEN_DIGITS } from '../../../theme/textVariants';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../../atoms/AppText';
import { Card } from '../../atoms/Card';
import { Row } from '../../atoms/Flex';
import { Icon } from '../../atoms/Icon';
import { Tag } from '../../atoms/Tag';
import { Touch } from '../../atoms/Touch';
import { AlertBell } from '../alerts/AlertBell';

const ICONS = {
  fajr: Haze,
  sunrise: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  maghrib: Sunset,
  isha: Moon,
  lastThird: Sparkles,
};

type Props = {
  name: keyof typeof ICONS;
  time: string;
  notes?: string[];
  isCurrent?: boolean;
  onPress?: () => void;
  testID?: string;
};

/** A prayer with its bell or, more quietly, sunrise or the last third of the night. */
export function TimeOfDayRow({ name, time, notes = [], isCurrent, onPress, testID }: Props) {
  const { t, format } = useLocale();
  const { isCramped } = useTheme();
  const isPrayer = name !== 'sunrise' && name !== 'lastThird';
  const text = isPrayer
    ? ({ variant: 'subtitle', ink: 'heading' } as const)
    : ({ variant: 'label', ink: 'muted' } as const);
  const layout = [styles.main, isPrayer && styles.tall, isCramped && styles.stacked];

  const content = (
    <>
      {!isCramped && <Icon icon={ICONS[name]} ink={isPrayer ? 'accent' : 'muted'} />}
      <Row gap="sm" wrap grow={!isCramped} style={styles.names}>
        <AppText {...text}>
          {name === 'lastThird' ? t('prayer.lastThird') : t(`common.prayers.${name}`)}
        </AppText>
        {isPrayer && isCurrent && <Tag tone="bright" text={t('prayer.now')} />}
        {notes.length > 0 && (
          <AppText variant="caption" ink="muted" style={styles.notes}>
            {format.facts(...notes)}
          </AppText>
        )}
      </Row>
      <AppText {...text} testID={testID} style={EVEN_DIGITS}>
        {time}
      </AppText>
    </>
  );
  return (
    <Card tone={!isPrayer ? 'page' : isCurrent ? 'emerald' : 'panel'} radius="row" padding="none">
      <Row gap="none">
        {onPress && isPrayer ? (
          <Touch onPress={onPress} style={layout}>
            {content}
          </Touch>
        ) : (
          <View accessible style={layout}>
            {content}
          </View>
        )}
        <View style={styles.bell}>{isPrayer && <AlertBell prayer={name} />}</View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
  },
  tall: { minHeight: 56, paddingVertical: SPACE.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  names: { rowGap: 0 },
  notes: { width: '100%' },
  bell: { width: TARGET, marginEnd: SPACE.sm },
});
