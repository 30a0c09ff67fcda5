import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Disc } from '../../components/atoms/Disc';
import { Icon } from '../../components/atoms/Icon';
import type { Outcome } from '../../features/tracker/prayerLog';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const LOOKS = {
  on_time: { icon: Check, tone: 'emerald' },
  late: { icon: Clock, tone: 'bright' },
  missed: { icon: X, tone: 'danger' },
  excused: { icon: Minus, tone: 'deep' },
} as const;

type Props = { state: Outcome | 'excused' | undefined; size: number };

/** A prayer's outcome as a disc with a sign of its own. An unset prayer is an empty ring. */
export function OutcomeMark({ state, size }: Props) {
  const { outline } = useTheme();
  if (!state) {
    const ring = { borderRadius: RADIUS.pill, borderWidth: size / 20, borderColor: outline };
    return <View style={{ width: size, height: size, ...ring }} />;
  }
  return (
    <Disc size={size} tone={LOOKS[state].tone}>
      <Icon icon={LOOKS[state].icon} size={Math.round(size * 0.3) * 2} />
    </Disc>
  );
}
