export const hifz = {};
