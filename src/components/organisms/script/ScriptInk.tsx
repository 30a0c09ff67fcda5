import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import {
  LAYERS,
  linePaths,
  lineTransform,
  type Script,
  type SetLine,
  type Token,
} from '../../../features/mushaf';
import { useSetting } from '../../../store/settingsStore';
import { useSurface } from '../../../theme/useTheme';

type Props = {
  script: Script;
  lines: SetLine[];
  width: number;
  height: number;
  isHidden?: (token: Token) => boolean;
  /** One colour for everything, in place of the surface's inks. */
  color?: string;
};

/** Room around the box, in ems, for ink that overhangs it. Phones clip a drawing at its edge. */
const BLEED = 0.25;

/** The glyphs of some lines. What moves over them is a sibling, so that they are drawn once. */
export const ScriptInk = memo(function ScriptInk({
  script,
  lines,
  width,
  height,
  isHidden,
  color,
}: Props) {
  const { text, error, accent } = useSurface();
  const inks = { letters: text, vowels: useSetting('redVowels') ? error : text, signs: accent };
  const paths = useMemo(
    () => lines.map(line => linePaths(script, line, isHidden)),
    [script, lines, isHidden],
  );
  const bleed = Math.ceil((lines[0]?.size ?? 0) * BLEED);
  const outer = { width: Math.ceil(width) + 2 * bleed, height: Math.ceil(height) + 2 * bleed };

  return (
    <View aria-hidden style={[styles.ink, { left: -bleed, top: -bleed }]}>
      <Svg {...outer} viewBox={`${-bleed} ${-bleed} ${outer.width} ${outer.height}`}>
        {paths.map((path, at) => (
          <G key={at} transform={lineTransform(lines[at]!)}>
            {LAYERS.filter(layer => path[layer]).map(layer => (
              <Path key={layer} testID={layer} d={path[layer]} fill={color ?? inks[layer]} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ ink: { position: 'absolute', pointerEvents: 'none' } });
