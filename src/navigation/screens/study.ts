import type { ScreenMap } from '../screenMap';

export const STUDY_SCREENS: ScreenMap = {};
