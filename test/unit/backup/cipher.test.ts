import * as crypto from 'node:crypto';
import { browserCipher } from '../../../src/services/browser/browserCipher';
import { phoneCipher } from '../../../src/services/phone/phoneCipher';

const CIPHERS = Object.entries({
  phone: phoneCipher({ ...crypto, Buffer }),
  desktop: browserCipher,
});
const TEXT = 'اللهم اغفر لوالديّ 🤲';

describe.each(CIPHERS)('the %s cipher', (_, cipher) => {
  const lock = {
    passphrase: 'سرّ',
    rounds: 1000,
    salt: cipher.randomBytes(16),
    nonce: cipher.randomBytes(12),
    header: 'munis|1',
  };

  test.each(CIPHERS)('seals what the %s opens', async (_name, other) => {
    expect(await other.unseal(await cipher.seal(TEXT, lock), lock)).toBe(TEXT);
  });

  test('refuses another passphrase, another header and a changed byte', async () => {
    const sealed = await cipher.seal(TEXT, lock);
    await expect(cipher.unseal(sealed, { ...lock, passphrase: 'سر' })).rejects.toBeDefined();
    await expect(cipher.unseal(sealed, { ...lock, header: 'munis|2' })).rejects.toBeDefined();
    await expect(
      cipher.unseal((sealed[0] === 'A' ? 'B' : 'A') + sealed.slice(1), lock),
    ).rejects.toBeDefined();
    await expect(cipher.unseal('', lock)).rejects.toBeDefined();
  });

  test('gives SHA-256, and new random bytes each time', async () => {
    expect(await cipher.sha256('abc')).toBe('ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=');
    expect(cipher.randomBytes(16)).not.toBe(lock.salt);
  });
});
