export const HIFZ_SETTINGS = {};
