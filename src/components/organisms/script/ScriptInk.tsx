import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  LAYERS,
  lineMatrix,
  linePaths,
  type Layer,
  type Script,
  type SetLine,
  type Token,
} from '../../../features/mushaf';
import { useSetting } from '../../../store/settingsStore';
import { useSurface } from '../../../theme/useTheme';
import { inChunks } from '../../../utils/lists';

type Props = {
  script: Script;
  lines: SetLine[];
  width: number;
  height: number;
  isHidden?: (token: Token) => boolean;
};

/** Room around the box, in ems, for ink that overhangs it. Phones clip a drawing at its edge. */
const BLEED = 0.25;
/** Android keeps a drawing as one bitmap and crashes past 100 MB, which a long verse can reach. */
const MOST_LINES_A_DRAWING = 15;

type LineProps = Pick<Props, 'script' | 'isHidden'> & {
  line: SetLine;
  inks: Record<Layer, string>;
};

/** A component of its own, so that drawing ahead can stop for a frame between any two lines. */
function LineInk({ script, line, isHidden, inks }: LineProps) {
  const paths = useMemo(() => linePaths(script, line, isHidden), [script, line, isHidden]);
  const matrix = lineMatrix(line);
  return LAYERS.filter(layer => paths[layer]).map(layer => (
    <Path key={layer} testID={layer} d={paths[layer]} transform={matrix} fill={inks[layer]} />
  ));
}

/** The glyphs of some lines. What moves over them is a sibling, so that they are drawn once. */
export const ScriptInk = memo(function ScriptInk({
  script,
  lines,
  width,
  height,
  isHidden,
}: Props) {
  const { text, error, accent } = useSurface();
  const inks = { letters: text, vowels: useSetting('redVowels') ? error : text, signs: accent };
  const bands = inChunks(lines, MOST_LINES_A_DRAWING);
  const edges = [0, ...bands.slice(1).map(band => band[0]!.top), height].map(Math.ceil);
  const bleed = Math.ceil((lines[0]?.size ?? 0) * BLEED);

  return bands.map((band, index) => {
    const top = edges[index]! - bleed;
    const outer = { width: Math.ceil(width) + 2 * bleed, height: edges[index + 1]! + bleed - top };
    return (
      <View key={index} aria-hidden style={[styles.ink, { left: -bleed, top }]}>
        <Svg {...outer} viewBox={`${-bleed} ${top} ${outer.width} ${outer.height}`}>
          {band.map((line, at) => (
            <LineInk key={at} {...{ script, line, isHidden, inks }} />
          ))}
        </Svg>
      </View>
    );
  });
});

const styles = StyleSheet.create({ ink: { position: 'absolute', pointerEvents: 'none' } });
