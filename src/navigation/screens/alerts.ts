import type { ScreenMap } from '../screenMap';

export const ALERTS_SCREENS: ScreenMap = {};
