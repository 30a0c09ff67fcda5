import Svg, { Circle, G, Path } from 'react-native-svg';
import { PALETTES } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { range } from '../../utils/numbers';

const GROUND = 240;
const SKY = 44;
const MOON = { x: 88, y: -31 };

/** A pointed dome on a wall that runs down to the ground. An arch has the same outline. */
const dome = (x: number, base: number, radius: number) =>
  `M${x - radius} ${GROUND}V${base}` +
  `c0 ${-radius * 0.8} ${radius * 0.65} ${-radius * 0.9} ${radius} ${-radius * 1.35}` +
  `c${radius * 0.35} ${radius * 0.45} ${radius} ${radius * 0.55} ${radius} ${radius * 1.35}V${GROUND}Z`;

const wall = (from: number, to: number, top: number) =>
  `M${from} ${GROUND}V${top}H${to}V${GROUND}Z`;

const minaret = (x: number, top: number) =>
  dome(x, top, 4.5) + [top + 10, top + 40].map(y => `M${x - 8} ${y}h16l-3 6h-10Z`).join('');

const sparkle = (x: number, y: number, r: number) =>
  `M${x.toFixed(1)} ${(y - r).toFixed(1)}q0 ${r} ${r} ${r}q-${r} 0 -${r} ${r}q0 -${r} -${r} -${r}q${r} 0 ${r} -${r}Z`;

const mirrored = (draw: (side: number) => string) => draw(-1) + draw(1);

const FAR_TOWN =
  wall(-600, 600, 218) +
  mirrored(
    side =>
      [128, 176, 250, 330, 420]
        .map((x, at) => dome(side * x, 210 + at, at % 2 ? 13 : 20))
        .join('') + minaret(side * 212, 165),
  );
const MOSQUE =
  wall(-600, 600, 232) +
  wall(-92, 92, 204) +
  dome(0, 198, 32) +
  mirrored(side => dome(side * 56, 204, 16) + minaret(side * 92, 140));
const WINDOWS =
  dome(0, 220, 9) + mirrored(side => [28, 48, 68].map(x => dome(side * x, 224, 4.5)).join(''));
/** Strewn outwards from the emblem by the golden angle, which leaves no rows or clumps. */
const STARS = range(0, 44)
  .map(at => ({ angle: at * 2.4, reach: 84 + at * 5, radius: 3 + 1.5 * (at % 3) }))
  .map(({ angle, reach, radius }) => ({
    x: reach * Math.sin(angle),
    y: SKY - reach * Math.cos(angle),
    radius,
  }))
  .filter(({ x, y }) => y < 125 && Math.hypot(x - MOON.x, y - MOON.y) > 30)
  .map(({ x, y, radius }) => sparkle(x, y, radius))
  .join('');
const CRESCENT = `M${MOON.x} ${MOON.y - 17}a17 17 0 1 0 17 25a15 15 0 0 1 -17 -25Z`;
const HALOS = [72, 104, 142, 186];

/** A mosque by night, which fills its parent. `children` are drawn in a square of 100 in its sky. */
export function Skyline({ children }: { children: React.ReactNode }) {
  const { surfaces } = useTheme();
  const gold = surfaces.emerald.accent;
  const shade = PALETTES.dark.surfaces.page.background;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`-135 -70 270 ${GROUND + 70}`}
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
    >
      {HALOS.map(radius => (
        <Circle key={radius} cy={SKY} r={radius} fill={surfaces.emerald.muted} opacity={0.06} />
      ))}
      <Path d={STARS} fill={gold} opacity={0.75} />
      <Path d={CRESCENT} fill={gold} />
      <Path d={FAR_TOWN} fill={shade} opacity={0.22} />
      <Path d={MOSQUE} fill={surfaces.emerald.background} />
      <Path d={MOSQUE} fill={shade} opacity={0.5} />
      <Path d={WINDOWS} fill={gold} />
      <G transform={`translate(0 ${SKY}) scale(1.12) translate(-50 -52)`}>{children}</G>
    </Svg>
  );
}
