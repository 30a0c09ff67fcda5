import type { ScreenMap } from '../screenMap';

export const LEARN_SCREENS: ScreenMap = {};
