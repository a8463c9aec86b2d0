import { createSqlRepository } from '@/src/data/repositories/sqlRepository';
import { NewerDataError, type Repository } from '@/src/ports/repository';
import type { Switches } from '../switches';
import { createBrowserDatabaseFile } from './databaseFile';
import { createMemoryRepository } from './memoryRepository';

/** The repository that the `storage` and `sample` switches ask for. */
export function createStorage({ storage, sample }: Switches): Repository {
  const real =
    storage === 'memory'
      ? createMemoryRepository()
      : createSqlRepository(createBrowserDatabaseFile());
  const refuse = (): Promise<never> => Promise.reject(new Error('The storage switch says so'));
  let unopenable = storage === 'damaged' || storage === 'newer';

  return {
    ...real,
    ...(storage === 'failing' && { commit: refuse, replaceAll: refuse }),
    async open() {
      if (unopenable) return storage === 'newer' ? Promise.reject(new NewerDataError()) : refuse();
      const opening = await real.open();
      if (sample !== 'none') {
        const { sampleArchive } = await import('../samples/sampleArchive');
        const { tabs, items } = await real.load(0);
        if (tabs.length + items.length === 0)
          await real.replaceAll(sampleArchive(sample, Date.now()));
      }
      return opening;
    },
    async setAside() {
      await real.setAside();
      unopenable = false;
    },
  };
}
