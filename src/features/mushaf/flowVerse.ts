import { setLine, tokenCounter, type SetLine, type Token } from './lines';
import { EM, shapeWidth, unpacked, type MushafPack } from './pack';

export type Flow = {
  width: number;
  size: number;
  align?: 'start' | 'center';
  /** The first and the last word to set. The medallion follows only the verse's own last word. */
  from?: number;
  to?: number;
  medallion?: boolean;
};

/** From one line to the next, in ems. */
export const FLOW_PITCH = 2.05;

const GAP = 480;

/** Words with the signs that must stay on their line: a quarter sign before, a medallion after. */
function unbreakables(tokens: Token[]): Token[][] {
  const groups = tokens.filter(token => token.word > 0).map(token => [token]);
  if (tokens[0]!.word === 0) groups[0]!.unshift(tokens[0]!);
  if (tokens.at(-1)!.word === 0) groups.at(-1)!.push(tokens.at(-1)!);
  return groups;
}

/** Breaks a verse, or some of its words, into lines of a given width. */
export function flowVerse(pack: MushafPack, verse: number, flow: Flow): SetLine[] {
  const { width, size, align, from = 1, to, medallion = true } = flow;
  const tokens = unpacked(pack.verses[verse]!).map(tokenCounter(pack, verse));
  const scale = size / EM;
  const rows: { tokens: Token[]; width: number }[] = [];

  for (const group of unbreakables(medallion ? tokens : tokens.slice(0, -1)).slice(from - 1, to)) {
    const added = scale * group.reduce((sum, { shape }) => sum + shapeWidth(pack, shape) + GAP, 0);
    const row = rows.at(-1);
    if (row && row.width + added <= width) {
      row.tokens.push(...group);
      row.width += added;
    } else rows.push({ tokens: group, width: added - scale * GAP });
  }

  const height = Math.round(size * FLOW_PITCH);
  return rows.map((row, at) => {
    const left = align === 'center' ? 0 : Math.max(0, width - row.width);
    const room = { left, width: width - left, top: at * height, height };
    return setLine(pack, row.tokens, { kind: 'centred', gap: GAP, size, room });
  });
}
