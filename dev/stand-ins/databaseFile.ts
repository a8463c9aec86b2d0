import { openDatabaseAsync } from 'expo-sqlite';
import { createStore } from 'zustand/vanilla';
import type { DatabaseFile } from '@/src/ports/database';

const NAME_KEY = 'stand-in.database';
/** The folder of the browser's private file system where expo-sqlite keeps its files. */
const FOLDER = 'expo-sqlite';

export const waitingForOtherTab = createStore(() => false);

/** Only one page can have the files open. This one keeps its turn until it closes. */
function takeTurn(): Promise<void> {
  const timer = setTimeout(() => waitingForOtherTab.setState(true), 1000);
  return new Promise((resolve) => {
    void navigator.locks.request(FOLDER, () => {
      clearTimeout(timer);
      waitingForOtherTab.setState(false);
      resolve();
      return new Promise(() => undefined);
    });
  });
}

/** After a reload, the last page's worker can hold the files a moment longer than its lock. */
async function filesReleased(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  const files = (await Array.fromAsync(folder.values())).filter(
    (entry) => entry instanceof FileSystemFileHandle,
  );
  for (let tries = 0; tries < 500; tries += 1) {
    const probes = await Promise.allSettled(
      files.map(async (file) => (await file.createWritable()).abort()),
    );
    if (probes.every((probe) => probe.status === 'fulfilled')) return;
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}

/** The real SQLite, in the browser's storage. */
export function createBrowserDatabaseFile(): DatabaseFile {
  const free = takeTurn().then(filesReleased);
  return {
    connect: () =>
      free.then(() => openDatabaseAsync(localStorage.getItem(NAME_KEY) ?? 'aridaka.db')),
    // These files cannot be renamed, so it is the new one that takes another name.
    setAside: async () => localStorage.setItem(NAME_KEY, `aridaka-${Date.now()}.db`),
  };
}
