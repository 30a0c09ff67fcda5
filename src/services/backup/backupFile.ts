import {
  authenticatedHeader,
  BACKUP_FORMAT,
  canonicalJson,
  NONCE_BYTES,
  PROTECTION,
  refuseIfTooLarge,
  SALT_BYTES,
  type Envelope,
  type SealedHeader,
} from '../../features/backup/envelope';
import { BackupRefusal } from '../../features/backup/refusal';
import type { Cipher, Lock } from '../cipher';
import { checkedSnapshot, type Snapshot } from './snapshot';

const lockOf = (file: SealedHeader, passphrase: string): Lock => ({
  ...file.encryption,
  // Keyboards compose the same letter in different ways.
  passphrase: passphrase.normalize('NFKC'),
  header: authenticatedHeader(file),
});

type Order = { snapshot: Snapshot; createdAt: string; passphrase?: string };

async function envelopeFor(
  cipher: Cipher,
  { snapshot, createdAt, passphrase }: Order,
): Promise<Envelope> {
  const start = { ...BACKUP_FORMAT, createdAt };
  if (!passphrase)
    return { ...start, checksum: await cipher.sha256(canonicalJson(snapshot)), data: snapshot };

  const encryption = {
    ...PROTECTION,
    salt: cipher.randomBytes(SALT_BYTES),
    nonce: cipher.randomBytes(NONCE_BYTES),
  };
  const header = { ...start, encryption };
  return {
    ...header,
    sealed: await cipher.seal(JSON.stringify(snapshot), lockOf(header, passphrase)),
  };
}

/** The text of a backup file. One that would be too large to restore is refused now. */
export async function writeBackup(cipher: Cipher, order: Order): Promise<string> {
  const text = JSON.stringify(await envelopeFor(cipher, order));
  refuseIfTooLarge(new TextEncoder().encode(text).length);
  return text;
}

/** What a file holds, wholly checked, or a `BackupRefusal`. */
export async function openBackup(
  cipher: Cipher,
  file: Envelope,
  passphrase = '',
): Promise<Snapshot> {
  if ('sealed' in file) {
    const data: unknown = await cipher
      .unseal(file.sealed, lockOf(file, passphrase))
      .then(JSON.parse)
      .catch(() => Promise.reject(new BackupRefusal('locked')));
    return checkedSnapshot(data);
  }
  if (
    file.checksum !== undefined &&
    file.checksum !== (await cipher.sha256(canonicalJson(file.data)))
  ) {
    throw new BackupRefusal('damaged');
  }
  return checkedSnapshot(file.data);
}
