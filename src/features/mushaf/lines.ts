import { clamp } from '../../utils/numbers';
import { EM, isMedallion, QUARTER_SIGN, shapeWidth, type LineKind, type MushafPack } from './pack';

/**
 * A shape in its place in the text. `verse` is a `verseIndex`, or -1 in a title or a basmala.
 * `word` counts from 1 as `wordsOf` does, and is 0 for a quarter sign or a medallion.
 */
export type Token = { shape: number; verse: number; word: number };

/** `left` and `width` are in points; `x` is in font units from the line's left end. */
export type SetToken = Token & { left: number; width: number; x: number };

export type Frame = { left: number; top: number; width: number; height: number };

/** A line ready to draw, its tokens in reading order. `stretch` scales it sideways. */
export type SetLine = Frame & {
  kind: LineKind;
  baseline: number;
  size: number;
  stretch: number;
  tokens: SetToken[];
};

/** Gives a function that numbers shapes in reading order, from the start of a verse. */
export function tokenCounter(pack: MushafPack, firstVerse: number) {
  let verse = firstVerse;
  let word = 0;
  return (shape: number): Token => {
    const spelling = pack.spellings[shape]!;
    if (spelling === QUARTER_SIGN) return { shape, verse, word: 0 };
    if (!isMedallion(spelling)) return { shape, verse, word: ++word };
    word = 0;
    return { shape, verse: verse++, word };
  };
}

/** Marks stand higher above the baseline than tails hang below it. In ems. */
const BASELINE_BELOW_MIDDLE = 0.3;

/** Centres tokens in `room`. A full line is scaled to fill it, and no line may pass it. */
export function setLine(
  pack: MushafPack,
  tokens: Token[],
  { kind, gap, size, room }: { kind: LineKind; gap: number; size: number; room: Frame },
): SetLine {
  const units = tokens.reduce((sum, { shape }) => sum + shapeWidth(pack, shape) + gap, -gap);
  const natural = (units * size) / EM;
  const width = kind === 'full' ? room.width : Math.min(natural, room.width);
  const left = room.left + (room.width - width) / 2;
  const scale = width / units;
  let x = units + gap;
  return {
    ...room,
    kind,
    left,
    width,
    size,
    stretch: width / natural,
    baseline: room.top + room.height / 2 + BASELINE_BELOW_MIDDLE * size,
    tokens: tokens.map(token => {
      const own = shapeWidth(pack, token.shape);
      x -= own + gap;
      return { ...token, x, left: left + x * scale, width: own * scale };
    }),
  };
}

/** The verse's token nearest to a point, so that a tap between two words is not lost. */
export function tokenAt(lines: SetLine[], x: number, y: number): SetToken | undefined {
  const line = lines.find(({ top, height }) => y >= top && y < top + height);
  if (!line) return undefined;
  const distance = ({ left, width }: SetToken) => Math.abs(x - clamp(x, left, left + width));
  const nearest = line.tokens.reduce((best, next) =>
    distance(next) < distance(best) ? next : best,
  );
  return nearest.verse >= 0 && distance(nearest) < line.size ? nearest : undefined;
}

/** One frame around each unbroken run of chosen tokens, line by line. */
export function framesOf(lines: SetLine[], isChosen: (token: Token) => boolean): Frame[] {
  const frames: Frame[] = [];
  for (const { top, height, tokens } of lines) {
    let run: Frame | undefined;
    for (const token of tokens) {
      if (!isChosen(token)) run = undefined;
      else if (run)
        Object.assign(run, { left: token.left, width: run.left + run.width - token.left });
      else frames.push((run = { top, height, left: token.left, width: token.width }));
    }
  }
  return frames;
}

/** The words of one verse that these lines hold, as text. */
export const wordsIn = (pack: MushafPack, lines: SetLine[], verse: number): string =>
  lines
    .flatMap(line => line.tokens.filter(token => token.verse === verse && token.word > 0))
    .map(token => pack.spellings[token.shape])
    .join(' ');
