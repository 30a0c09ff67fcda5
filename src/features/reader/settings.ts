import * as v from 'valibot';
import { TRANSLATIONS } from '../quran/editions';
import { TEXT_SIZES } from '../settings/generalSettings';
import { setting } from '../values';
import { readingPositionSchema } from './position';
import { TAFSIRS } from './tafsir';

/** `theme` is cream in the light theme and night in the dark one. */
export const PAPER_CHOICES = ['theme', 'cream', 'sepia', 'night'] as const;

export const READER_SETTINGS = {
  redVowels: setting(v.boolean(), true),
  translationEdition: setting(v.picklist(TRANSLATIONS), 'sahih'),
  /** Until the user chooses, it is shown when the app is in English. */
  translationShown: setting(v.nullable(v.boolean()), null),
  tafsirEdition: setting(v.nullable(v.picklist(TAFSIRS)), null),
  tafsirShown: setting(v.boolean(), false),
  paper: setting(v.picklist(PAPER_CHOICES), 'theme'),
  verseSize: setting(v.picklist(TEXT_SIZES), 100),
  readingPosition: setting(v.nullable(readingPositionSchema), null),
};
