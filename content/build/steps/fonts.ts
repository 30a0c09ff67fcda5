import { FONTS } from '../../../src/theme/fonts';
import { HAFS_FONT_FILE } from '../quranSources';
import { packageFile, type ContentStep } from '../step';

const googleFont = (folder: string, family: string, weight: string) =>
  `@expo-google-fonts/${folder}/${weight}/${family}_${weight}.ttf`;

const FILES: Record<keyof typeof FONTS, string> = {
  display: googleFont('manrope', 'Manrope', '800ExtraBold'),
  heading: googleFont('manrope', 'Manrope', '700Bold'),
  body: googleFont('plus-jakarta-sans', 'PlusJakartaSans', '400Regular'),
  strong: googleFont('plus-jakarta-sans', 'PlusJakartaSans', '600SemiBold'),
  arabicHeading: googleFont('ibm-plex-sans-arabic', 'IBMPlexSansArabic', '700Bold'),
  arabicBody: googleFont('ibm-plex-sans-arabic', 'IBMPlexSansArabic', '400Regular'),
  arabicStrong: googleFont('ibm-plex-sans-arabic', 'IBMPlexSansArabic', '600SemiBold'),
  naskh: googleFont('amiri', 'Amiri', '400Regular'),
  naskhBold: googleFont('amiri', 'Amiri', '700Bold'),
  hafs: HAFS_FONT_FILE,
};

/** Each font's bytes, by its PostScript name. */
export const fontFiles = () =>
  new Map<string, Buffer>(
    (Object.keys(FILES) as (keyof typeof FONTS)[]).map(role => [
      FONTS[role],
      packageFile(FILES[role]),
    ]),
  );

/** Copies each font, untouched, under that name: both phone systems find it by that. */
export const step: ContentStep = {
  build(out) {
    const files = fontFiles();
    for (const [name, bytes] of files) out.file(`native/assets/fonts/${name}.ttf`, bytes);
    return `${files.size} fonts`;
  },
};
