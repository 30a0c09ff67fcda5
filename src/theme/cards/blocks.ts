import {
  CARD_WIDTH,
  spacedWords,
  wordWidth,
  type Figure,
  type FittedRow,
  type Measures,
  type Paragraph,
  type Passage,
  type Role,
  type TextLine,
} from '../../features/cards';
import { EM, lineMatrix, linePaths, setLine, shapeWidth } from '../../features/mushaf';
import { FONTS } from '../fonts';
import { MARK } from '../mark';
import { starPath } from '../shapes';
import type { Backdrop } from './backdrop';
import { LETTERINGS, type Lettering } from './lettering';
import { MIDDLE } from './motifs';
import { placed } from './ornaments';

/** Something to fit, and how to draw each of its rows once it has a place. */
export type Block = Paragraph & { draw: (row: FittedRow) => (Figure | TextLine)[] };

type Setting = Pick<Paragraph, 'normal' | 'give' | 'above'> & {
  face: 'main' | 'quiet';
  ink: 'text' | 'accent';
};

const SETTINGS: Record<Role, Setting> = {
  heading: { normal: 34, give: 0.35, above: 0, face: 'quiet', ink: 'accent' },
  display: { normal: 150, give: 1, above: 0.18, face: 'main', ink: 'accent' },
  recited: { normal: 74, give: 1, above: 0.3, face: 'main', ink: 'text' },
  subtitle: { normal: 54, give: 0.6, above: 0.2, face: 'main', ink: 'text' },
  gloss: { normal: 40, give: 0.8, above: 0.3, face: 'quiet', ink: 'text' },
  reference: { normal: 25, give: 0.3, above: 0.45, face: 'quiet', ink: 'accent' },
};

/** Amiri's letters are small for their em, so it is set larger, and its English closer. */
const AMIRI = { fonts: [FONTS.naskh, FONTS.naskhBold] as string[], scale: 1.14, leading: 1.3 };

const SMALL_ARABIC_SCALE = 1.12;

const LEADING = { vowelled: 1.9, ar: 1.6, en: 1.45 };

/** Between two words of the Quran, in the font's units. */
const WORD_GAP = 500;

export function passageBlock(
  passage: Passage,
  inks: Backdrop,
  lettering: Lettering,
  measures: Measures,
): Block {
  if ('script' in passage) return quranBlock(passage, inks);
  const { language } = passage;
  const { face, ink, normal, ...setting } = SETTINGS[passage.role];
  const font = LETTERINGS[lettering][face][language];
  const isAmiri = AMIRI.fonts.includes(font);
  const leadings = {
    ar: face === 'main' ? LEADING.vowelled : LEADING.ar,
    en: isAmiri ? AMIRI.leading : LEADING.en,
  };
  const words = spacedWords(passage.text);
  return {
    ...setting,
    normal:
      normal *
      (isAmiri ? AMIRI.scale : 1) *
      (language === 'ar' && face === 'quiet' ? SMALL_ARABIC_SCALE : 1),
    leading: leadings[language],
    widths: words.map(word => wordWidth(measures, font, word)),
    space: wordWidth(measures, font, ' '),
    draw({ from, to, top, height, size }) {
      const text = words.slice(from, to).join(' ');
      return [{ text, language, font, size, middle: top + height / 2, color: inks[ink] }];
    },
  };
}

function quranBlock({ script, words }: Exclude<Passage, { text: string }>, inks: Backdrop): Block {
  return {
    ...SETTINGS.recited,
    normal: 92,
    leading: LEADING.vowelled,
    space: WORD_GAP / EM,
    widths: words.map(
      tokens =>
        tokens.reduce((sum, { shape }) => sum + shapeWidth(script, shape) + WORD_GAP, -WORD_GAP) /
        EM,
    ),
    draw({ from, to, top, height, size }) {
      const room = { left: 0, width: CARD_WIDTH, top, height };
      const tokens = words.slice(from, to).flat();
      const line = setLine(script, tokens, { kind: 'centred', gap: WORD_GAP, size, room });
      return Object.entries(linePaths(script, line))
        .filter(([, d]) => d)
        .map(([layer, d]) => ({
          d,
          paint: layer === 'signs' ? inks.accent : inks.text,
          transform: `matrix(${lineMatrix(line).join(' ')})`,
        }));
    },
  };
}

const ORNAMENT = { space: 0, leading: 1, give: 0.5 };

/** A star between two tapering rules. */
export const dividerBlock = ({ accent }: Backdrop): Block => ({
  ...ORNAMENT,
  normal: 44,
  above: 0.3,
  widths: [8],
  draw({ top, size, width }) {
    const y = top + size / 2;
    const rule = (side: number) =>
      `M${MIDDLE + side * size * 0.55} ${y - 1.3}v2.6L${MIDDLE + (side * width) / 2} ${y}z`;
    return [{ d: rule(-1) + starPath(MIDDLE, y, size * 0.26) + rule(1), paint: accent }];
  },
});

export const markBlock = ({ accent }: Backdrop): Block => ({
  ...ORNAMENT,
  normal: 38,
  above: 0.5,
  widths: [1],
  draw({ top, size }) {
    const transform = placed(MIDDLE - size / 2, top, size / 100);
    return [
      { d: MARK.niche, paint: accent, line: MARK.nicheStroke, transform },
      { d: MARK.lamp, paint: accent, transform },
    ];
  },
});
