/** PostScript names, which are also the files' names. */
export const FONTS = {
  display: 'Manrope-ExtraBold',
  heading: 'Manrope-Bold',
  body: 'PlusJakartaSans-Regular',
  strong: 'PlusJakartaSans-SemiBold',
  arabicHeading: 'IBMPlexSansArabic-Bold',
  arabicBody: 'IBMPlexSansArabic-Regular',
  arabicStrong: 'IBMPlexSansArabic-SemiBold',
  naskh: 'Amiri-Regular',
  naskhBold: 'Amiri-Bold',
  hafs: 'KFGQPCHAFSUthmanicScript-Regula',
} as const;
