export const DHIKR_SETTINGS = {};
