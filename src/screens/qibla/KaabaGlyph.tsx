import Svg, { Path } from 'react-native-svg';
import { PALETTES } from '../../theme/palettes';

const CLOTH = PALETTES.light.surfaces.page.text;
const GOLD = PALETTES.light.surfaces.bright.background;

/** Black and gold in both themes, for a bright disc. */
export function KaabaGlyph({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d="M12 1.5 22 5.5V18L12 22.5 2 18V5.5Z" fill={CLOTH} />
      <Path
        d="M2 5.5 12 9.5 22 5.5M12 9.5V22.5"
        fill="none"
        stroke={GOLD}
        strokeWidth={0.5}
        opacity={0.6}
      />
      <Path
        d="M2.6 8.4 12 12.3 21.4 8.4V10.2L12 14.1 2.6 10.2ZM15.5 14.6 18.3 13.4V18L15.5 19.2Z"
        fill={GOLD}
      />
    </Svg>
  );
}
