export const AUDIO_SQL = ``;
