import type { BackupServices } from '../groups/backup';

export const backupServices = (): BackupServices => ({});
