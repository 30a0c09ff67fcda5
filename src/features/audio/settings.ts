export const AUDIO_SETTINGS = {};
