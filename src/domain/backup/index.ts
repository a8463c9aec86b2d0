import type { Archive } from '../book/model';
import type { Instant } from '../time';
import { readBackupJson } from './read';
import type { BackupContent } from './shape';
import { writeBackupJson } from './write';
import { unzipBackup, zipBackup } from './zip';

export function packBackup(archive: Archive, name: string, now: Instant): Promise<Uint8Array> {
  return zipBackup(name, writeBackupJson(archive, now));
}

export async function unpackBackup(bytes: Uint8Array, newId: () => string): Promise<BackupContent> {
  // Twice, for a backup that was zipped again without being unpacked.
  return readBackupJson(await unzipBackup(bytes).then(unzipBackup), newId);
}
