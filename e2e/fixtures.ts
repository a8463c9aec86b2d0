import { expect, test as base } from '@playwright/test';
import { AppPage } from './pages/AppPage';
import { LockPage } from './pages/LockPage';

/** Every test also fails on an error in the console, or on a request to another host. */
export const test = base.extend<{ app: AppPage; lock: LockPage }>({
  app: async ({ page }, provide) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    page.on('request', (request) => {
      if (/^https?:\/\/(?!localhost:)/.test(request.url())) complaints.push(request.url());
    });
    await provide(new AppPage(page));
    expect(complaints).toEqual([]);
  },
  lock: ({ app }, provide) => provide(new LockPage(app)),
});

export { expect };
