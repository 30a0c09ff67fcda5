import type { Language } from '../values';

/** Every length of a card is in units of which its width has this many. */
export const CARD_WIDTH = 1080;

export const CARD_HEIGHTS = { square: 1080, story: 1920 };

export type CardShape = keyof typeof CARD_HEIGHTS;

/** The width of a saved card in pixels. */
export const PICTURE_WIDTH = 1440;

/** A colour that is solid out to the fraction `solid` of a circle, and gone at its rim. */
export type Glow = { color: string; x: number; y: number; radius: number; solid: number };

/** SVG path data. It is filled, unless `line` gives the width of a stroke. */
export type Figure = {
  d: string;
  paint: string | Glow;
  line?: number;
  opacity?: number;
  transform?: string;
};

/** One line, centred on the card and on the height `middle`. It is never broken again. */
export type TextLine = {
  text: string;
  language: Language;
  font: string;
  size: number;
  middle: number;
  color: string;
};

/** A finished card, from the back to the front. */
export type Drawing = { height: number; figures: Figure[]; lines: TextLine[] };
