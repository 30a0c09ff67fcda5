import * as crypto from 'node:crypto';
import { phoneCipher } from '../../src/services/phone/phoneCipher';

export const backupServices = () => ({ cipher: phoneCipher({ ...crypto, Buffer }) });
