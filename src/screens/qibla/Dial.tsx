import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/atoms/AppText';
import { Disc } from '../../components/atoms/Disc';
import { windOf } from '../../features/qibla';
import { useLocale } from '../../hooks/useLocale';
import { ThemeContext, ToneContext, useTheme } from '../../theme/useTheme';
import { DialCase, DialRose } from './DialFace';
import { KaabaGlyph } from './KaabaGlyph';

type Turning = { heading: SharedValue<number>; bearing: number };

type RiderProps = Turning & { radius: number; children: React.ReactNode };

/** Rides round the dial at a bearing, and stays upright. */
function Rider({ heading, bearing, radius, children }: RiderProps) {
  const position = useAnimatedStyle(() => {
    const angle = bearing - heading.get();
    return {
      transform: [{ rotate: `${angle}deg` }, { translateY: -radius }, { rotate: `${-angle}deg` }],
    };
  });
  return <Animated.View style={[styles.layer, position]}>{children}</Animated.View>;
}

const CARDINALS = ['n', 'e', 's', 'w'] as const;

/** Everything is placed from the centre by transforms, which Arabic does not mirror. */
export function Dial({
  heading,
  bearing,
  size,
  isAligned,
}: Turning & { size: number; isAligned: boolean }) {
  const { t } = useLocale();
  const theme = useTheme();
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const degrees = Math.round(bearing) % 360;
  const wind = t(`qibla.winds.${windOf(bearing)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('qibla.dial', { bearing: degrees, wind })}
      testID="qibla-dial"
      style={styles.dial}
    >
      <ThemeContext value={{ ...theme, textScale: 1 }}>
        <DialCase size={size} isAligned={isAligned} />
        <Animated.View style={[styles.layer, turn]}>
          <DialRose size={size} bearing={bearing} />
        </Animated.View>
        {CARDINALS.map((letter, at) => (
          <Rider key={letter} heading={heading} bearing={at * 90} radius={size * 0.285}>
            <AppText variant="cell" ink={letter === 'n' ? 'error' : 'muted'}>
              {t(`qibla.letters.${letter}`)}
            </AppText>
          </Rider>
        ))}
        <Rider heading={heading} bearing={bearing} radius={size * 0.385}>
          <View testID="qibla-kaaba">
            <Disc tone="bright" size={size * 0.14}>
              <KaabaGlyph size={size * 0.085} />
            </Disc>
          </View>
        </Rider>
        <View style={styles.layer}>
          <ToneContext value="emerald">
            <AppText variant="title" align="center" testID="qibla-bearing">
              {t('qibla.degrees', { value: degrees })}
            </AppText>
            <AppText variant="cell" ink="accent" align="center">
              {wind}
            </AppText>
          </ToneContext>
        </View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  layer: { position: 'absolute' },
});
