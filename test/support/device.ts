import { createFakeStore, type StoreAccount } from '@/dev/stand-ins/fakeStore';
import { createSqlRepository } from '@/src/data/repositories/sqlRepository';
import type { Ports } from '@/src/ports';
import type { AppPhase } from '@/src/ports/system';
import { createServices, startServices } from '@/src/services';
import { createLockParts } from './lockParts';
import { createSqlJsFile } from './sqlJsFile';
import { local } from './time';
import { userOf } from './user';

/** Resolves once all the work that needs no timer has been done. */
export const settled = () => new Promise<void>((resolve) => setImmediate(resolve));

/** A phone whose storage outlives the app. `launch` starts the app on it, again and again. */
export function createDevice(overrides: Partial<Ports> = {}, file = createSqlJsFile()) {
  const listeners = new Set<(phase: AppPhase) => void>();
  const preferences = new Map<string, string>();
  const lock = createLockParts();
  const store: StoreAccount = { holding: 'none', command: 'success' };
  let ids = 0;

  const device = {
    file,
    preferences,
    now: local('2026-04-15 10:00'),
    uptime: 36_000_000,
    lock: lock.knobs,
    store,
    /** The last file handed to the share sheet. */
    shared: { name: '', content: '' as string | Uint8Array },
    billing: createFakeStore(store, () => {}),

    wait(ms: number) {
      device.now += ms;
      device.uptime += ms;
    },
    enter(phase: AppPhase) {
      listeners.forEach((listener) => listener(phase));
      return settled();
    },
    async stepAway(ms: number) {
      await device.enter('background');
      device.wait(ms);
      await device.enter('active');
    },

    async launch() {
      listeners.clear();
      const services = createServices({
        repository: createSqlRepository(file),
        preferenceStore: {
          getItem: async (key) => preferences.get(key) ?? null,
          setItem: async (key, value) => void preferences.set(key, value),
        },
        clock: { now: () => device.now, uptime: async () => device.uptime },
        newId: () => `id-${++ids}`,
        locale: {
          languageTags: ['en-US'],
          currencySymbol: '$',
          uses24HourClock: true,
          firstWeekday: 0,
        },
        lifecycle: {
          onChange(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
          },
        },
        billing: device.billing,
        files: {
          share: async (name, _, content) => void (device.shared = { name, content }),
          sharePdf: async (name, content) => void (device.shared = { name, content }),
          pick: async () => null,
          clearTemporary: async () => {},
        },
        homeScreen: { showInWidgets: async () => {} },
        ...lock.ports,
        ...overrides,
      } as Ports);
      await startServices(services);
      await settled();
      return userOf(services);
    },
  };
  return device;
}
