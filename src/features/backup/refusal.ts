export type RefusalReason =
  'damaged' | 'locked' | 'newer' | 'foreign' | 'tooLarge' | 'keyParameters';

/** Why a file cannot be restored. It is always thrown before anything stored is touched. */
export class BackupRefusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
