import { CARD_WIDTH } from '../../features/cards/drawing';
import { polar, starPath } from '../shapes';
import type { Backdrop } from './backdrop';
import { border, box, circle, eightfold, MIDDLE, repeated, star } from './motifs';
import { atBothEnds, city, glow, halo, rosette } from './ornaments';

const GILT = '#c39a3b';

export const manuscript: Backdrop = {
  ground: '#f3e8c8',
  light: '#fffbee',
  text: '#0c3b2d',
  accent: '#7a5a0c',
  draw({ height, reach, light, text }) {
    const chain = (radius: number) =>
      repeated(18, at => starPath(30 + at * 60, 30, radius)) +
      repeated(height / 60 - 2, at => starPath(30, 90 + at * 60, radius));
    const [y, radius] = [(reach + 80) / 2, (reach - 80) * 0.42];
    const rules = `M190 ${y}H${MIDDLE - radius - 16}M${MIDDLE + radius + 16} ${y}H890`;
    return [
      halo(light, height, 660, 0.4),
      { d: border(height), paint: text, line: 122 },
      { d: border(height, 63), paint: GILT, line: 6 },
      { d: border(height, 76), paint: GILT, line: 1.5 },
      ...atBothEnds(height, [
        { d: chain(29), paint: GILT, line: 1.5 },
        { d: chain(12) + starPath(180, y, 10) + starPath(900, y, 10), paint: GILT },
        { d: rules, paint: GILT, line: 1.5 },
        ...rosette(MIDDLE, y, radius, '#a87d1e', '#efd98f'),
        { d: starPath(MIDDLE, y, radius * 0.2), paint: text },
      ]),
    ];
  },
};

export const zellige: Backdrop = {
  ground: '#f6f1e6',
  light: '#fffefa',
  text: '#12306b',
  accent: '#0b6a6c',
  draw({ height, reach, ground, light, text }) {
    const step = reach > 300 ? 135 : reach > 150 ? 90 : 67.5;
    const rows = Math.floor((reach - 30) / step);
    const edge = rows * step;
    const tiles = (shift: number, draw: (x: number, y: number) => string) =>
      repeated(rows + 1 - 2 * shift, row =>
        repeated(CARD_WIDTH / step + 1, at => draw((at + shift) * step, (row + shift) * step)),
      );
    const stars = (part: number) => tiles(0.5, (x, y) => starPath(x, y, step * part));
    return [
      halo(light, height, 640, 0.3),
      ...atBothEnds(height, [
        { d: box(0, 0, CARD_WIDTH, edge), paint: '#1c9496' },
        { d: stars(0.5), paint: text },
        { d: stars(0.5), paint: ground, line: 3 },
        { d: tiles(0.5, (x, y) => star(x, y, step * 0.33, 8, 67.5)), paint: ground },
        { d: stars(0.13), paint: '#c8582f' },
        { d: tiles(0, (x, y) => star(x, y, step * 0.14, 4, 60)), paint: '#f0bd4f' },
        { d: box(0, edge, CARD_WIDTH, step * 0.15), paint: text },
        { d: box(0, edge + step * 0.15 + 5, CARD_WIDTH, 3), paint: GILT },
      ]),
    ];
  },
};

export const dawn: Backdrop = {
  ground: '#f8d3bd',
  light: '#fff6e0',
  text: '#47202f',
  accent: '#8f3a2c',
  draw({ height, reach, light, accent }) {
    const ray = (at: number) => polar(MIDDLE, height, 2 * height, at / 72 - 0.2569);
    return [
      { d: eightfold(height / 2, 180), paint: accent, line: 1.5, opacity: 0.3 },
      glow(light, MIDDLE, height, height * 1.12, 0.7),
      {
        d: repeated(19, at => `M${MIDDLE} ${height}L${ray(2 * at)}L${ray(2 * at + 1)}z`),
        paint: '#ffffff',
        opacity: 0.2,
      },
      { ...glow('#ffb866', MIDDLE, height, reach * 2.2), opacity: 0.6 },
      { d: circle(MIDDLE, height - reach * 0.3, reach * 0.56), paint: '#fffaf0', opacity: 0.85 },
      ...city(height, reach, '#d98f78', '#6d3440'),
    ];
  },
};

export const rose: Backdrop = {
  ground: '#f7dfdf',
  light: '#fffaf7',
  text: '#521c33',
  accent: '#93364f',
  draw: ({ height, reach, ground, light }) => [
    halo(light, height, 720, 0.35),
    { d: border(height, 44) + border(height, 54), paint: '#bd7a72', line: 1.5 },
    ...atBothEnds(
      height,
      [
        { x: 20, radius: reach * 0.96 },
        { x: CARD_WIDTH - 20, radius: reach * 0.6 },
      ].flatMap(({ x, radius }) => [
        glow(ground, x, 20, radius * 1.08, 0.85),
        ...rosette(x, 20, radius, '#ad625f', '#efb9bd'),
      ]),
    ),
  ],
};

export const arcade: Backdrop = {
  ground: '#e3ebdb',
  light: '#fbfdf5',
  text: '#1d3a2c',
  accent: '#59621c',
  draw({ height, reach, ground, light }) {
    const count = reach > 300 ? 3 : reach > 150 ? 5 : 9;
    const half = CARD_WIDTH / count / 2;
    const spring = reach * 0.88;
    const rise = half * 1.05;
    const arches = (y: number) =>
      `M0 ${y}${`c0 ${-rise * 0.75} ${half * 0.7} ${-rise * 0.65} ${half} ${-rise}c${half * 0.3} ${rise * 0.35} ${half} ${rise * 0.25} ${half} ${rise}`.repeat(count)}`;
    const lamps = (draw: (x: number) => string) => repeated(count, at => draw((2 * at + 1) * half));
    const floor = height - reach * 0.4;
    const wall = `${arches(spring)}V${floor}H0z`;
    return [
      { d: border(height), paint: '#5f8468' },
      { d: eightfold(height, 108), paint: light, line: 1.5, opacity: 0.6 },
      { d: wall, paint: ground },
      { ...glow(light, MIDDLE, height / 2, height * 0.62, 0.3), d: wall },
      { d: `${arches(spring)}M0 ${floor}H${CARD_WIDTH}`, paint: GILT, line: 5 },
      { d: lamps(x => `M${x} ${spring - rise}v${rise * 0.6}`), paint: GILT, line: 1.5 },
      { d: lamps(x => starPath(x, spring - rise * 0.32, half * 0.16)), paint: GILT },
    ];
  },
};
