import * as v from 'valibot';
import { momentSchema, wholeNumber } from '../values';
import { BackupRefusal, type RefusalReason } from './refusal';

export const BACKUP_FORMAT = { app: 'munis', version: 1 } as const;
export const MOST_BACKUP_MEGABYTES = 100;
export const SALT_BYTES = 16;
export const NONCE_BYTES = 12;
export const PROTECTION = { kdf: 'PBKDF2-SHA256', rounds: 600_000, cipher: 'AES-256-GCM' } as const;

const base64Of = (bytes: number) =>
  v.pipe(v.string(), v.length(Math.ceil(bytes / 3) * 4), v.base64());

const encryptionSchema = v.object({
  kdf: v.literal(PROTECTION.kdf),
  rounds: wholeNumber(100_000, 5_000_000),
  salt: base64Of(SALT_BYTES),
  cipher: v.literal(PROTECTION.cipher),
  nonce: base64Of(NONCE_BYTES),
});

const header = {
  app: v.literal(BACKUP_FORMAT.app),
  version: v.literal(BACKUP_FORMAT.version),
  createdAt: momentSchema,
};
const plainSchema = v.object({ ...header, checksum: v.optional(v.string()), data: v.unknown() });
const sealedSchema = v.object({ ...header, encryption: encryptionSchema, sealed: v.string() });

export type SealedHeader = Omit<v.InferOutput<typeof sealedSchema>, 'sealed'>;

export type Envelope = v.InferOutput<typeof plainSchema | typeof sealedSchema>;

export function parseOrRefuse<T>(
  schema: v.GenericSchema<unknown, T>,
  input: unknown,
  reason: RefusalReason = 'damaged',
): T {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new BackupRefusal(reason);
  return result.output;
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MOST_BACKUP_MEGABYTES * 1_000_000) throw new BackupRefusal('tooLarge');
}

const JSON_TEXT = v.pipe(v.string(), v.trim(), v.parseJson());

/** Reads the outside of a backup file, which is all that can be read without its passphrase. */
export function readEnvelope(text: string): Envelope {
  refuseIfTooLarge(text.length);
  const start = text.slice(0, 200);
  const wasOurs = start.trim() === '' || start.includes(`"${BACKUP_FORMAT.app}"`);
  const json = parseOrRefuse(JSON_TEXT, text, wasOurs ? 'damaged' : 'foreign');
  const file = parseOrRefuse(v.looseObject({ app: header.app }), json, 'foreign');

  if (Number(file.version) > BACKUP_FORMAT.version) throw new BackupRefusal('newer');
  if (!file.encryption) return parseOrRefuse(plainSchema, file);
  parseOrRefuse(encryptionSchema, file.encryption, 'keyParameters');
  return parseOrRefuse(sealedSchema, file);
}

/** The header as the cipher authenticates it: a change to any part makes the file unopenable. */
export const authenticatedHeader = ({
  app,
  version,
  createdAt,
  encryption,
}: SealedHeader): string => {
  const { kdf, rounds, salt, cipher, nonce } = encryption;
  return [app, version, createdAt, kdf, rounds, salt, cipher, nonce].join('|');
};

const withSortedKeys = (_: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** What the checksum covers. It is the same however an editor has spaced or ordered the file. */
export const canonicalJson = (data: unknown): string => JSON.stringify(data, withSortedKeys);
