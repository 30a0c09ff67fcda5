import type { ScreenMap } from '../screenMap';

export const CARDS_SCREENS: ScreenMap = {};
