import { StyleSheet, View } from 'react-native';
import { framesOf, type SetLine, type Token } from '../../../features/mushaf';
import { RADIUS } from '../../../theme/metrics';
import { useSurface, useTheme } from '../../../theme/useTheme';

type Props = {
  lines: SetLine[];
  covers: (token: Token) => boolean;
  kind?: 'wash' | 'underline';
  testID?: string;
};

/** Marks words, on a page or in a flowing verse, without touching their glyphs. */
export function ScriptMarks({ lines, covers, kind = 'wash', testID = 'marked' }: Props) {
  const { ornament } = useTheme();
  const { accent } = useSurface();
  return framesOf(lines, covers).map(({ left, top, width, height }, at) => (
    <View
      key={at}
      testID={testID}
      style={[
        styles.mark,
        kind === 'wash'
          ? {
              left: left - 2,
              width: width + 4,
              top: top + 1,
              height: height - 2,
              backgroundColor: ornament,
              opacity: 0.2,
            }
          : { left, width, top: top + height - 4, height: 3, backgroundColor: accent },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', borderRadius: RADIUS.small, pointerEvents: 'none' },
});
