import Svg, { Circle, G, Path } from 'react-native-svg';
import { polar, starPath } from '../../theme/shapes';
import { useTheme } from '../../theme/useTheme';
import { range } from '../../utils/numbers';

/** Both drawings are 200 across, around the origin. */
const BOX = '-100 -100 200 200';

const ticks = (count: number, from: number, to: number) =>
  range(1, count)
    .map(at => `M${polar(0, 0, from, at / count)}L${polar(0, 0, to, at / count)}`)
    .join('');

const FINE_TICKS = ticks(72, 72.5, 75);
const BOLD_TICKS = ticks(12, 70.5, 75);
const ROSETTE = starPath(0, 0, 44);

/** The part that stands still: the rings, the plate and the pointer. */
export function DialCase({ size, isAligned }: { size: number; isAligned: boolean }) {
  const { surfaces, faintLine, ornament } = useTheme();
  const line = isAligned ? ornament : faintLine;
  return (
    <Svg width={size} height={size} viewBox={BOX}>
      <Circle r={99} fill="none" stroke={line} strokeWidth={0.6} />
      <Circle r={90} fill={surfaces[isAligned ? 'gold' : 'panel'].background} />
      <Circle r={78} fill={surfaces.card.background} stroke={line} strokeWidth={0.8} />
      <Path
        d="M-5 -99H5L0 -92Z"
        fill={surfaces.page.heading}
        stroke={surfaces.page.heading}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The part that turns: the scale, the rosette and the needle. */
export function DialRose({ size, bearing }: { size: number; bearing: number }) {
  const { surfaces, outline, ornament } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={BOX}>
      <Path d={FINE_TICKS} stroke={outline} strokeWidth={0.5} strokeLinecap="round" />
      <Path d={BOLD_TICKS} stroke={surfaces.card.heading} strokeWidth={1.2} strokeLinecap="round" />
      <G transform={`rotate(${bearing})`}>
        <Path d="M-5 -32 0 -68 5 -32Z" fill={ornament} />
        <Path
          d={ROSETTE}
          fill={surfaces.emerald.background}
          stroke={ornament}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
