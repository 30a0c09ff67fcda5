import type { ScreenMap } from '../screenMap';

export const AUDIO_SCREENS: ScreenMap = {};
