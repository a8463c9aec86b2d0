import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from '@/src/ports/database';

const NAME = 'aridaka.db';

export const deviceDatabaseFile: DatabaseFile = {
  connect: () => openDatabaseAsync(NAME),
  async setAside() {
    const stem = `unopened-${Date.now()}.db`;
    // A journal left behind would be played into the new database.
    for (const suffix of ['', '-journal', '-wal', '-shm']) {
      const file = new File(`file://${defaultDatabaseDirectory}`, NAME + suffix);
      if (file.exists) file.rename(stem + suffix);
    }
  },
};
