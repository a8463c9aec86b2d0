export const BACKUP_VERSION = 1;
/** The most that a backup may hold, unpacked. */
export const MAX_BACKUP_BYTES = 100_000_000;

type BackupCause =
  | 'unopenable'
  | 'empty'
  | 'tooLarge'
  | 'damagedZip'
  | 'notOneFile'
  | 'encoding'
  | 'notJson'
  | 'notABackup'
  | 'newer'
  | 'badValue'
  | 'overLimit'
  | 'repeatedId'
  | 'missingReference';

/** Why a file cannot be restored. `place` is a path in it, such as `items[3].amount`. */
export class BackupProblem extends Error {
  constructor(
    readonly reason: BackupCause,
    readonly place = '',
  ) {
    super(`${reason} ${place}`.trim());
  }
}
