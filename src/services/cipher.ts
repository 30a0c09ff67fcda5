/** A passphrase, how to stretch it, and the text that the cipher authenticates beside the data. */
export type Lock = {
  passphrase: string;
  rounds: number;
  salt: string;
  nonce: string;
  header: string;
};

/** PBKDF2-SHA256 and AES-256-GCM. All bytes are given and returned as base64. */
export interface Cipher {
  randomBytes(count: number): string;
  sha256(text: string): Promise<string>;
  /** The ciphertext, followed by its tag of 16 bytes. */
  seal(text: string, lock: Lock): Promise<string>;
  /** Rejects if the passphrase is wrong or any byte has changed. */
  unseal(sealed: string, lock: Lock): Promise<string>;
}
