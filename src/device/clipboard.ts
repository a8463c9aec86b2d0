import { setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '@/src/ports/system';

export const deviceClipboard: Clipboard = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
};
