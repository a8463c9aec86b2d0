// Replaces what only a phone has. All else that the phone entry loads is the code that ships.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: require('../support/sqlJsFile').createSqlJsFile().connect,
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-alternate-app-icons', () => ({ setAlternateAppIcon: jest.fn() }));

jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({ name, layout, updateSnapshot: jest.fn() }),
}));

jest.mock('@/modules/balances-widget', () => {
  const widget = { show: jest.fn() };
  return { requireAndroidWidget: () => widget };
});

jest.mock('@/modules/store-billing', () => {
  const store = {
    addListener: jest.fn(),
    getPurchases: jest.fn(async () => ({ status: 'ok', code: 0 })),
  };
  return { requireStoreBilling: () => store };
});
