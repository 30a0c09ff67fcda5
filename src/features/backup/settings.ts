import * as v from 'valibot';
import { momentSchema, setting } from '../values';

export const BACKUP_SETTINGS = { lastBackupAt: setting(v.nullable(momentSchema), null) };
