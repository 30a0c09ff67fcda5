import { FONTS } from '../fonts';

/** For each choice of font, the faces of the main words and of those around them. */
export const LETTERINGS = {
  classic: {
    main: { ar: FONTS.naskh, en: FONTS.naskhBold },
    quiet: { ar: FONTS.naskh, en: FONTS.naskh },
  },
  bold: {
    main: { ar: FONTS.naskhBold, en: FONTS.naskhBold },
    quiet: { ar: FONTS.naskhBold, en: FONTS.naskhBold },
  },
  modern: {
    main: { ar: FONTS.arabicStrong, en: FONTS.strong },
    quiet: { ar: FONTS.arabicBody, en: FONTS.body },
  },
};

export type Lettering = keyof typeof LETTERINGS;
