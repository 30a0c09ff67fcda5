import * as v from 'valibot';
import { TRANSLATIONS } from '../quran/editions';
import { setting } from '../values';

export const READER_SETTINGS = {
  redVowels: setting(v.boolean(), true),
  translationEdition: setting(v.picklist(TRANSLATIONS), 'sahih'),
};
