import type { Cipher } from '../cipher';

export type BackupServices = { cipher: Cipher };
