import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAPER } from '@/src/constants/tokens';
import type { Files } from '@/src/ports/files';

const OUTBOX = 'Outbox';
/** In the cache: ours, and those that expo-document-picker and expo-print write to. */
const TEMPORARY = [OUTBOX, 'DocumentPicker', 'Print'];

/** A shared file stays until the next launch, because the receiving app may read it late. */
function freeOutboxFile(name: string): File {
  const outbox = new Directory(Paths.cache, OUTBOX);
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  if (file.exists) file.delete();
  return file;
}

export const deviceFiles: Files = {
  async share(name, mimeType, content) {
    const file = freeOutboxFile(name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf(name, html) {
    const { width, height, margin } = PAPER;
    // iOS takes the margins from here, and Android from the page's style.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const file = freeOutboxFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async pick() {
    // Pickers report unreliable types for JSON and zip, so the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { size: file.size, read: () => file.bytes() };
  },
  async clearTemporary() {
    for (const name of TEMPORARY) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
