import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EM, MEASURE, type SetLine } from '../../../features/mushaf';
import { openingFrame, surahBanner } from '../../../theme/illumination';
import { useSurface, useTheme } from '../../../theme/useTheme';

type Props = { lines: SetLine[]; width: number; height: number; isOpening: boolean };

/** The banner behind each surah's title, and the frame of the two opening pages. */
export function PageOrnaments({ lines, width, height, isOpening }: Props) {
  const { ornament, surfaces } = useTheme();
  const { background } = useSurface();
  const { top, height: pitch } = lines[0]!;
  const { size } = lines.find(line => line.kind !== 'title')!;
  const half = (size * MEASURE) / EM / 2;
  const drawings = lines
    .filter(line => line.kind === 'title')
    .map(line => surahBanner(width / 2, line.top + pitch / 2, half, size));
  if (isOpening)
    drawings.unshift(openingFrame(width / 2, top, top + pitch * lines.length, half, size));
  if (drawings.length === 0) return null;

  return (
    <View aria-hidden style={styles.behind}>
      <Svg width={width} height={height}>
        {drawings.flatMap(({ ground, panel, tracery, gilding }, at) => [
          <Path
            key={`ground${at}`}
            d={ground}
            fill={surfaces.emerald.background}
            stroke={ornament}
          />,
          <Path
            key={`panel${at}`}
            d={panel}
            fill={background}
            stroke={ornament}
            strokeWidth={1.5}
          />,
          <Path key={`tracery${at}`} d={tracery} fill="none" stroke={ornament} strokeWidth={0.8} />,
          <Path key={`gilding${at}`} d={gilding} fill={ornament} />,
        ])}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute', pointerEvents: 'none' } });
