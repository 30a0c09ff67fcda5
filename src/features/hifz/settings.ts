import { setting, wholeNumber } from '../values';

/** However well a portion is known, it comes round within a year. */
export const LONGEST_INTERVAL = 365;

export const HIFZ_SETTINGS = {
  hifzCeilingDays: setting(wholeNumber(1, LONGEST_INTERVAL), LONGEST_INTERVAL),
};
