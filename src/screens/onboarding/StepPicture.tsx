import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';
import { Card } from '../../components/atoms/Card';
import { MARK } from '../../theme/mark';
import { starPath } from '../../theme/shapes';
import { useSurface } from '../../theme/useTheme';
import { Skyline } from './Skyline';

/** Each step's emblem is an outline around the star: the niche, a map pin, and a clock. */
const EMBLEMS = {
  niche: { outline: MARK.niche, star: MARK.lamp },
  pin: {
    outline: 'M50 94C36 78 19 62 19 44a31 31 0 0 1 62 0C81 62 64 78 50 94Z',
    star: starPath(50, 44, 17),
  },
  clock: {
    outline: 'M56 18.5A36 36 0 1 0 85.5 48M50 34V54L37 63',
    star: starPath(78, 26, 17),
  },
};

export type Emblem = keyof typeof EMBLEMS;

export function StepPicture({ emblem, style }: { emblem: Emblem; style: StyleProp<ViewStyle> }) {
  const { text, accent } = useSurface('emerald');
  const { outline, star } = EMBLEMS[emblem];
  return (
    <Card tone="emerald" radius="sheet" style={[{ overflow: 'hidden' }, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Skyline>
          <Path
            d={outline}
            fill="none"
            stroke={text}
            strokeWidth={MARK.nicheStroke}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Path d={star} fill={accent} />
        </Skyline>
      </View>
    </Card>
  );
}
