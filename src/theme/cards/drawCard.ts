import {
  CARD_HEIGHTS,
  fit,
  type CardShape,
  type Drawing,
  type Measures,
  type Passage,
} from '../../features/cards';
import { BACKDROPS, drawBackdrop, type BackdropId } from './backdrops';
import { dividerBlock, markBlock, passageBlock, type Block } from './blocks';
import type { Lettering } from './lettering';

export type CardDesign = { backdrop: BackdropId; shape: CardShape; lettering: Lettering };

/** Ornament gives way to long texts: the first room that keeps them at `least` scale is taken. */
const ROOMS = [
  { width: 800, reach: { square: 230, story: 440 }, least: 0.58 },
  { width: 840, reach: { square: 165, story: 310 }, least: 0.45 },
  { width: 870, reach: { square: 112, story: 215 }, least: 0 },
];

/** Below this scale, the words are hard to read on a phone without zooming in. */
const SMALL_SCALE = 0.36;

function fitInRoom(blocks: Block[], shape: CardShape, at = 0) {
  const { width, least, reach: reaches } = ROOMS[at]!;
  const reach = reaches[shape];
  const fitted = fit(blocks, width, CARD_HEIGHTS[shape] - 2 * reach);
  if (fitted.scale < least) return fitInRoom(blocks, shape, at + 1);
  return { ...fitted, reach };
}

export function drawCard(
  passages: Passage[],
  { backdrop, shape, lettering }: CardDesign,
  measures: Measures,
): Drawing & { isSmall: boolean } {
  const inks = BACKDROPS[backdrop];
  const height = CARD_HEIGHTS[shape];
  const blocks = passages.map(passage => passageBlock(passage, inks, lettering, measures));
  const afterMainWords = passages.findIndex(
    passage => 'role' in passage && ['subtitle', 'gloss', 'reference'].includes(passage.role),
  );
  blocks.splice(afterMainWords, 0, dividerBlock(inks));
  blocks.push(markBlock(inks));

  const fitted = fitInRoom(blocks, shape);
  const margin = (height - fitted.height) / 2;
  const parts = blocks.flatMap((block, at) =>
    fitted.rows[at]!.flatMap(row => block.draw({ ...row, top: row.top + margin })),
  );
  return {
    height,
    figures: [
      ...drawBackdrop(backdrop, height, fitted.reach),
      ...parts.filter(part => 'd' in part),
    ],
    lines: parts.filter(part => 'text' in part),
    isSmall: fitted.scale < SMALL_SCALE,
  };
}
