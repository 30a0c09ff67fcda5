import { BackupScreen } from '../../screens/backup/BackupScreen';
import type { ScreenMap } from '../screenMap';

export const BACKUP_SCREENS: ScreenMap = {
  '/settings/backup': { tab: 'settings', screen: () => BackupScreen },
};
