import * as v from 'valibot';
import { LANGUAGES, setting, wholeNumber } from '../values';

export const THEMES = ['light', 'dark', 'system'] as const;
export const DIGIT_STYLES = ['language', 'western', 'arabic'] as const;
export const HOUR_CYCLES = [12, 24] as const;
export const TEXT_SIZES = [100, 125, 150, 200] as const;

export const GENERAL_SETTINGS = {
  onboarded: setting(v.boolean(), false),
  language: setting(v.picklist(LANGUAGES), 'en'),
  theme: setting(v.picklist(THEMES), 'system'),
  digits: setting(v.picklist(DIGIT_STYLES), 'language'),
  hourCycle: setting(v.picklist(HOUR_CYCLES), 12),
  textSize: setting(v.picklist(TEXT_SIZES), 100),
  hijriOffset: setting(wholeNumber(-2, 2), 0),
};
