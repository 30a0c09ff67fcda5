import { fromByteArray, toByteArray } from 'base64-js';
import type { Cipher, Lock } from '../cipher';

const utf8 = (text: string) => new TextEncoder().encode(text);
const bytesOf = (base64: string) => toByteArray(base64) as Uint8Array<ArrayBuffer>;
const base64Of = (buffer: ArrayBuffer) => fromByteArray(new Uint8Array(buffer));

async function run(way: 'encrypt' | 'decrypt', data: BufferSource, lock: Lock) {
  const secret = await crypto.subtle.importKey('raw', utf8(lock.passphrase), 'PBKDF2', false, [
    'deriveKey',
  ]);
  const key = await crypto.subtle.deriveKey(
    { name: 'PBKDF2', hash: 'SHA-256', salt: bytesOf(lock.salt), iterations: lock.rounds },
    secret,
    { name: 'AES-GCM', length: 256 },
    false,
    [way],
  );
  return crypto.subtle[way](
    { name: 'AES-GCM', iv: bytesOf(lock.nonce), additionalData: utf8(lock.header) },
    key,
    data,
  );
}

export const browserCipher: Cipher = {
  randomBytes: count => fromByteArray(crypto.getRandomValues(new Uint8Array(count))),
  sha256: async text => base64Of(await crypto.subtle.digest('SHA-256', utf8(text))),
  seal: async (text, lock) => base64Of(await run('encrypt', utf8(text), lock)),
  unseal: async (sealed, lock) =>
    new TextDecoder().decode(await run('decrypt', bytesOf(sealed), lock)),
};
