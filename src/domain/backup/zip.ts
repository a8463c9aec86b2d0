import JSZip from 'jszip';
import { BackupProblem, MAX_BACKUP_BYTES } from './problem';

/** JSZip documents this method, but its types leave it out. */
type ZippedFile = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

/** What a file manager adds when it zips a folder. */
const LITTER = /(^|\/)(__MACOSX\/|\.[^/]*$|Thumbs\.db$|desktop\.ini$)/;

export function zipBackup(name: string, json: string): Promise<Uint8Array> {
  const bytes = new TextEncoder().encode(json);
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupProblem('tooLarge');
  return new JSZip().file(name, bytes).generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

/** Counts what a file unpacks to without keeping it, because the size that it states may be false. */
function unpackedSize(file: ZippedFile, most: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let size = 0;
    const stream = file.internalStream('uint8array');
    stream.on('data', (chunk) => {
      size += chunk.length;
      if (size <= most) return;
      stream.pause();
      reject(new BackupProblem('tooLarge'));
    });
    stream
      .on('error', reject)
      .on('end', () => resolve(size))
      .resume();
  });
}

async function onlyFileOf(bytes: Uint8Array): Promise<Uint8Array> {
  const files = (await JSZip.loadAsync(bytes)).file(/./) as ZippedFile[];
  const content = files.filter(({ name }) => !LITTER.test(name));
  const [file, another] =
    content.length > 1 ? content.filter(({ name }) => /\.json$/i.test(name)) : content;
  if (!file || another) throw new BackupProblem('notOneFile');
  let room = MAX_BACKUP_BYTES;
  for (const each of files) room -= await unpackedSize(each, room);
  // This unpacks every file, so it has to wait until their size is known.
  await JSZip.loadAsync(bytes, { checkCRC32: true });
  return file.async('uint8array');
}

/** The one file that a zip holds. Anything but a zip is returned as it is. */
export async function unzipBackup(bytes: Uint8Array): Promise<Uint8Array> {
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== 'PK') return bytes;
  return onlyFileOf(bytes).catch((error: unknown) => {
    throw error instanceof BackupProblem ? error : new BackupProblem('damagedZip');
  });
}
