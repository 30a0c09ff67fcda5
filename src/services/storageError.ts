/** Storage that is whole, but must not be opened now: it is in use, or a newer version wrote it. */
export class StorageError extends Error {
  constructor(readonly reason: 'storageBusy' | 'storageNewer') {
    super(reason);
  }
}
