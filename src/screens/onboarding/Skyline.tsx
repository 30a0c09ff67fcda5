import Svg, { Circle, G, Path } from 'react-native-svg';
import { starPath } from '../../theme/mark';
import { PALETTES } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

const GROUND = 240;

/** A pointed dome on a wall that runs down to the ground. An arch has the same outline. */
const dome = (x: number, base: number, radius: number) =>
  `M${x - radius} ${GROUND}V${base}` +
  `c0 ${-radius * 0.8} ${radius * 0.65} ${-radius * 0.9} ${radius} ${-radius * 1.35}` +
  `c${radius * 0.35} ${radius * 0.45} ${radius} ${radius * 0.55} ${radius} ${radius * 1.35}V${GROUND}Z`;

const wall = (from: number, to: number, top: number) =>
  `M${from} ${GROUND}V${top}H${to}V${GROUND}Z`;

const minaret = (x: number, top: number) =>
  dome(x, top, 4.5) + [top + 10, top + 40].map(y => `M${x - 8} ${y}h16l-3 6h-10Z`).join('');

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
const STARS = (
  [
    [-140, 44, 4],
    [-104, 92, 2.5],
    [-158, 128, 2.5],
    [-78, 26, 2],
    [150, 112, 3],
    [84, 22, 2.5],
    [128, 156, 2],
    [-210, 70, 3],
    [220, 48, 3],
    [-60, -30, 3],
    [70, -60, 2.5],
    [-120, -80, 2],
  ] as const
)
  .map(([x, y, radius]) => starPath(x, y, radius))
  .join('');
const CRESCENT = 'M128 34a17 17 0 1 0 17 25a15 15 0 0 1 -17 -25Z';
const HALOS = [58, 88, 124, 166];

/** A mosque by night, which fills its parent. `children` are drawn in a square of 100 in its sky. */
export function Skyline({ children }: { children: React.ReactNode }) {
  const { surfaces } = useTheme();
  const gold = surfaces.emerald.accent;
  const shade = PALETTES.dark.surfaces.page.background;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`-160 0 320 ${GROUND}`}
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
    >
      {HALOS.map(radius => (
        <Circle key={radius} cy={78} r={radius} fill={surfaces.emerald.muted} opacity={0.06} />
      ))}
      <Path d={STARS} fill={gold} opacity={0.75} />
      <Path d={CRESCENT} fill={gold} />
      <Path d={FAR_TOWN} fill={shade} opacity={0.22} />
      <Path d={MOSQUE} fill={surfaces.emerald.background} />
      <Path d={MOSQUE} fill={shade} opacity={0.5} />
      <Path d={WINDOWS} fill={gold} />
      <G transform="translate(-42 34) scale(0.84)">{children}</G>
    </Svg>
  );
}
