import { View } from 'react-native';
import { RADIUS, TARGET } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { ToneContext, useSurface } from '../../theme/useTheme';

type Props = { size?: number; tone?: Tone; children: React.ReactNode };

/** A tonal circle around an icon or a number. */
export function Disc({ size = TARGET, tone: chosen, children }: Props) {
  const { inset } = useSurface();
  const tone = chosen ?? inset;
  const { background } = useSurface(tone);
  return (
    <View
      style={{
        minWidth: size,
        minHeight: size,
        borderRadius: RADIUS.pill,
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <ToneContext value={tone}>{children}</ToneContext>
    </View>
  );
}
