import * as v from 'valibot';
import { setting, wholeNumber } from '../values';

export const PRAYER_SETTINGS = {
  method: setting(wholeNumber(0, 23), 0),
  asrSchool: setting(v.picklist(['shafi', 'hanafi']), 'shafi'),
};
