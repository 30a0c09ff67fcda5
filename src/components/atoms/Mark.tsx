import Svg, { Path } from 'react-native-svg';
import { MARK } from '../../theme/mark';
import { useSurface, useTheme } from '../../theme/useTheme';

export function Mark({ size }: { size: number }) {
  const { heading } = useSurface();
  const { ornament } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={MARK.niche}
        fill="none"
        stroke={heading}
        strokeWidth={MARK.nicheStroke}
        strokeLinejoin="round"
      />
      <Path d={MARK.lamp} fill={ornament} />
    </Svg>
  );
}
