import { expect, test, type Locator, type Page } from '@playwright/test';
import { swipe } from './gestures';

/** The app, as its user finds and works its controls. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** `switches` is the query of the address, such as `sample=usual&storage=failing`. */
  async open(switches = '') {
    await this.page.goto(`/?${switches}`);
    await expect(this.total).toBeVisible({ timeout: 60_000 });
  }

  byId = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  radio = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true });
  checkbox = (name: string) => this.page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
  toggle = (name: string) => this.page.getByRole('switch', { name: new RegExp(`^${name}`) });
  /** A tab of the strip or of the bottom bar. */
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true });
  row = (name: string) =>
    this.byId('item-row').filter({ has: this.page.getByText(name, { exact: true }) });
  back = () => this.button('Back').click();
  clipboard = () => this.page.evaluate(() => navigator.clipboard.readText());
  confirm = () => this.byId('confirm').click();

  get total() {
    return this.byId('total-amount');
  }

  /** The names of the rows, from the top. A recycled row's place in the document says nothing. */
  names() {
    return this.byId('item-row').evaluateAll((rows: HTMLElement[]) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.innerText.split('\n')[0]),
    );
  }

  /** The share of an element's pixels, as they are on screen, that are plainly red or green. */
  async paintedShare(element: Locator, color: 'red' | 'green') {
    const picture = (await element.screenshot()).toString('base64');
    return this.page.evaluate(
      async ([png, wanted]) => {
        const image = await createImageBitmap(
          await (await fetch(`data:image/png;base64,${png}`)).blob(),
        );
        const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
        canvas.drawImage(image, 0, 0);
        const pixels = new DataView(
          canvas.getImageData(0, 0, image.width, image.height).data.buffer,
        );
        let matches = 0;
        for (let at = 0; at < pixels.byteLength; at += 4) {
          const redness = pixels.getUint8(at) - pixels.getUint8(at + 1);
          if (wanted === 'red' ? redness > 80 : redness < -80) matches += 1;
        }
        return matches / (image.width * image.height);
      },
      [picture, color],
    );
  }

  /** From the next launch on, notes whether the page ever holds a match, even hidden or briefly. */
  async watchFor(pattern: RegExp) {
    await this.page.addInitScript((source) => {
      new MutationObserver(() => {
        if (new RegExp(source).test(document.body?.innerHTML))
          Object.assign(window, { seen: true });
      }).observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
    }, pattern.source);
    return () => this.page.evaluate(() => 'seen' in window);
  }

  async save() {
    await this.byId('save').click();
    await expect(this.byId('save')).toHaveCount(0);
  }

  /** Presses keys of the calculator. */
  async keys(keys: string) {
    for (const key of keys) await this.button(key).click();
  }

  async addTab(name: string) {
    await this.byId('tab-add').click();
    await this.byId('field-name').fill(name);
    await this.save();
  }

  async addItem(name: string, amount: string | number, symbol?: string) {
    await this.button('New').click();
    await this.byId('field-name').fill(name);
    await this.byId('field-amount').fill(String(amount));
    if (symbol) await this.choose('Currency symbol', symbol);
    await this.save();
  }

  async setAmount(name: string, amount: string | number) {
    await this.row(name).click();
    await this.byId('field-amount').fill(String(amount));
    await this.save();
  }

  async rowAction(name: string, action: string) {
    await swipe(this.row(name).first());
    await this.button(new RegExp(`^${action}`)).click();
  }

  /** Opens the picker whose name starts so, and picks from its sheet. */
  async choose(picker: string, choice: string) {
    await this.button(new RegExp(`^${picker}`)).click();
    await this.page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).click();
  }

  /** Chooses from Main's "More" sheet. */
  async more(choice: string) {
    await this.button('More').click();
    await this.button(new RegExp(`^${choice}`)).click();
  }

  /** Works a control in Settings, and returns to Main. */
  async inSettings(work: () => Promise<unknown>) {
    await this.byId('open-settings').click();
    await work();
    await this.tab('Balances').click();
  }

  /** Taps a control, and returns the path of the file that it hands out. */
  async download(control: Locator) {
    const [file] = await Promise.all([this.page.waitForEvent('download'), control.click()]);
    const path = test.info().outputPath(file.suggestedFilename());
    await file.saveAs(path);
    return path;
  }

  async makeBackup() {
    await this.byId('open-settings').click();
    return this.download(this.byId('make-backup'));
  }

  async pickBackup(file: Parameters<Locator['setInputFiles']>[0]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.byId('restore-backup').click(),
    ]);
    await chooser.setFiles(file);
  }

  /** Sets the clock, which then runs on. The browser is in Tokyo. */
  setClock(localTime: string) {
    return this.page.clock.setSystemTime(new Date(`${localTime}+09:00`));
  }
}
