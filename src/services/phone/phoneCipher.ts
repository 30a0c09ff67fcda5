import type QuickCrypto from 'react-native-quick-crypto';
import type { Cipher, Lock } from '../cipher';

type Library = Pick<
  typeof QuickCrypto,
  'Buffer' | 'randomBytes' | 'createHash' | 'pbkdf2' | 'createCipheriv' | 'createDecipheriv'
>;

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const TAG_BYTES = 16;

export function phoneCipher(library: Library): Cipher {
  const { Buffer } = library;
  const utf8 = (text: string) => Buffer.from(text, 'utf8');
  const bytesOf = (base64: string) => Buffer.from(base64, 'base64');

  const keyOf = ({ passphrase, salt, rounds }: Lock) =>
    new Promise<Uint8Array>((resolve, reject) =>
      library.pbkdf2(utf8(passphrase), bytesOf(salt), rounds, KEY_BYTES, 'sha256', (error, key) =>
        key ? resolve(key) : reject(error),
      ),
    );

  return {
    randomBytes: count => library.randomBytes(count).toString('base64'),
    sha256: async text => library.createHash('sha256').update(utf8(text)).digest('base64'),
    async seal(text, lock) {
      const cipher = library.createCipheriv(ALGORITHM, await keyOf(lock), bytesOf(lock.nonce));
      cipher.setAAD(utf8(lock.header));
      return Buffer.concat([
        cipher.update(utf8(text)),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    async unseal(sealed, lock) {
      const bytes = bytesOf(sealed);
      const part = (from: number, to?: number) => Buffer.from(bytes.subarray(from, to));
      const cipher = library.createDecipheriv(ALGORITHM, await keyOf(lock), bytesOf(lock.nonce), {
        authTagLength: TAG_BYTES,
      });
      cipher.setAAD(utf8(lock.header));
      cipher.setAuthTag(part(-TAG_BYTES));
      return Buffer.concat([cipher.update(part(0, -TAG_BYTES)), cipher.final()]).toString('utf8');
    },
  };
}
