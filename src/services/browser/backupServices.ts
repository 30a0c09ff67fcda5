import type { BackupServices } from '../groups/backup';
import { browserCipher } from './browserCipher';

export const backupServices = (): BackupServices => ({ cipher: browserCipher });
