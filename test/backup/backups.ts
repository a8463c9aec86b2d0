import JSZip from 'jszip';
import { sampleArchive } from '@/dev/samples/sampleArchive';
import { createDevice } from '../support/device';

export function zipOf(
  files: Record<string, string | Uint8Array>,
  compression: 'STORE' | 'DEFLATE' = 'DEFLATE',
) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', compression });
}

/** A phone that holds a sample, and the backup made on it. */
export async function backedUp(sample: 'usual' | 'heavy' = 'usual') {
  const device = createDevice();
  const user = await device.launch();
  await user.book.replace(() => sampleArchive(sample, device.now));
  await user.backup.make();
  const zip = device.shared.content as Uint8Array;
  const json = await (await JSZip.loadAsync(zip)).file(/json$/)[0].async('string');
  return { device, user, zip, json, archive: await user.archive() };
}

/** A phone with one item, which a refused restore must leave alone. */
export async function withSavings() {
  const device = createDevice();
  const user = await device.launch();
  await user.add('Savings', 120_000);
  return { device, user };
}
