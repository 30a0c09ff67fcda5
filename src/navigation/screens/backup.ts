import type { ScreenMap } from '../screenMap';

export const BACKUP_SCREENS: ScreenMap = {};
