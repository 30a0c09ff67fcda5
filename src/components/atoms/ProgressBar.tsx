import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useSurface } from '../../theme/useTheme';
import { clamp } from '../../utils/numbers';

type Props = { fraction: number; label: string; height?: number };

export function ProgressBar({ fraction, label, height = 8 }: Props) {
  const { accent, inset } = useSurface();
  const track = useSurface(inset).background;
  const percent = clamp(fraction || 0, 0, 1) * 100;
  const shape = { height, borderRadius: RADIUS.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ ...shape, backgroundColor: track, alignSelf: 'stretch' }}
    >
      <View style={{ ...shape, width: `${percent}%`, backgroundColor: accent }} />
    </View>
  );
}
