import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Vault } from '@/src/ports/lock';

const KEY = 'lock';

export const deviceVault: Vault = {
  read: () => getItemAsync(KEY),
  async write(text) {
    if (text !== null) return setItemAsync(KEY, text);
    await deleteItemAsync(KEY);
    // On iOS a deletion that failed is not reported.
    if ((await getItemAsync(KEY)) !== null) throw new Error('The keychain kept the record');
  },
};
