import QuickCrypto from 'react-native-quick-crypto';
import type { BackupServices } from '../groups/backup';
import { phoneCipher } from './phoneCipher';

export const backupServices = (): BackupServices => ({ cipher: phoneCipher(QuickCrypto) });
