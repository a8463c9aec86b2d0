import { existsSync } from 'node:fs';
import path from 'node:path';

const port = Number(process.env.PORT ?? 8391);

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']
    .flatMap((name) => folders.map((folder) => path.join(folder, name)))
    .find((file) => existsSync(file));
  if (!found) throw new Error('Put Chromium on PATH, or set CHROMIUM to its executable.');
  return found;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? findChromium(),
  args: ['--disable-background-networking', '--disable-gpu'],
};

export const PHONE = {
  baseURL: `http://localhost:${port}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** Serves what `npm run build:web` exported. */
export const webServer = {
  command: `npx sirv dev/dist --port ${port} --maxage 3600 --quiet`,
  cwd: path.dirname(__dirname),
  port,
};
