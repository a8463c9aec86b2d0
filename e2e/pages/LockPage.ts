import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

export class LockPage {
  constructor(readonly app: AppPage) {}

  get pad() {
    return this.app.byId('passcode-pad');
  }

  async enterNewCode(code: string) {
    await expect(this.app.text('Enter a new passcode')).toBeVisible();
    await this.app.keys(code);
    await this.app.button('Next').click();
    await this.app.keys(code);
    await expect(this.pad).toHaveCount(0);
  }

  set(code: string) {
    return this.app.inSettings(async () => {
      await this.app.byId('set-passcode').click();
      await this.enterNewCode(code);
    });
  }

  async relaunch(switches = '') {
    await this.app.page.goto(`/?${switches}`);
    await expect(this.pad).toBeVisible();
  }

  /** Sends the app to the background, and brings it back. */
  stepAway() {
    return this.app.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }
}
