import type { TextStyle } from 'react-native';
import type { Language } from '../features/values';
import { FONTS } from './fonts';

const FACES = {
  display: { en: FONTS.display, ar: FONTS.arabicHeading },
  heading: { en: FONTS.heading, ar: FONTS.arabicHeading },
  strong: { en: FONTS.strong, ar: FONTS.arabicStrong },
  body: { en: FONTS.body, ar: FONTS.arabicBody },
  naskh: { en: FONTS.naskh, ar: FONTS.naskh },
  naskhBold: { en: FONTS.naskhBold, ar: FONTS.naskhBold },
};

/** The fonts that nearly every screen uses. */
export const everydayFonts = (language: Language): string[] =>
  [FACES.display, FACES.heading, FACES.strong, FACES.body].map(face => face[language]);

type Variant = { face: keyof typeof FACES; size: number; leading: number; mostScale?: number };

/** Big text is enlarged less than small text, so that a word still fits a narrow phone. */
const VARIANTS = {
  counter: { face: 'display', size: 72, leading: 1.2, mostScale: 1 },
  display: { face: 'display', size: 44, leading: 1.2, mostScale: 1.1 },
  title: { face: 'display', size: 30, leading: 1.25, mostScale: 1.2 },
  section: { face: 'heading', size: 20, leading: 1.35, mostScale: 1.6 },
  subtitle: { face: 'heading', size: 17, leading: 1.4, mostScale: 1.8 },
  body: { face: 'body', size: 16, leading: 1.55 },
  strong: { face: 'strong', size: 16, leading: 1.4 },
  label: { face: 'strong', size: 14, leading: 1.4 },
  small: { face: 'body', size: 14, leading: 1.5 },
  caption: { face: 'strong', size: 12, leading: 1.4 },
  overline: { face: 'strong', size: 12, leading: 1.4 },
  /** For the cells of a grid whose width cannot grow: the dock and the calendars. */
  cell: { face: 'strong', size: 12, leading: 1.4, mostScale: 1.15 },
  /** Seven weekday names already fill the narrowest phone. */
  weekday: { face: 'strong', size: 12, leading: 1.4, mostScale: 1 },
  cellFigure: { face: 'heading', size: 17, leading: 1.3, mostScale: 1.4 },
  /** Vowelled Arabic other than the Quran, whose marks Amiri does not all have. */
  scripture: { face: 'naskh', size: 24, leading: 2.05 },
  scriptureTitle: { face: 'naskhBold', size: 32, leading: 1.9, mostScale: 1.4 },
} satisfies Record<string, Variant>;

export type TextVariant = keyof typeof VARIANTS;

const LEAST_ARABIC_LEADING = 1.6;
const styles = new Map<string, TextStyle>();

export function textStyle(name: TextVariant, language: Language, scale: number): TextStyle {
  const key = `${name} ${language} ${scale}`;
  let style = styles.get(key);
  if (!style) {
    const { face, size, leading, mostScale = 2 }: Variant = VARIANTS[name];
    const isArabic = language === 'ar';
    const fontSize = (isArabic && size < 14 ? size + 1 : size) * Math.min(scale, mostScale);
    // Digits need no room for the marks above and below letters.
    const least = isArabic && name !== 'counter' ? LEAST_ARABIC_LEADING : 0;
    style = {
      fontFamily: FACES[face][language],
      fontSize,
      lineHeight: Math.round(fontSize * Math.max(leading, least)),
      ...(!isArabic && name === 'overline' && { letterSpacing: 1.2, textTransform: 'uppercase' }),
      ...(!isArabic && face === 'display' && { letterSpacing: -0.02 * fontSize }),
    };
    styles.set(key, style);
  }
  return style;
}

/** For figures that change or stand in a column. */
export const EVEN_DIGITS = { fontVariant: ['tabular-nums' as const] };
