import { createI18n } from '../../src/i18n';
import type { AppPage } from './AppPage';
import { longPress } from './gestures';

/** Walks through every screen, sheet and dialog of a filled app, and calls `look` at each. */
export async function tour(app: AppPage, locale: string, look: (place: string) => Promise<void>) {
  const { page } = app;
  const { t } = createI18n([locale]);
  const named = (role: 'button' | 'radio' | 'tab', key: string) =>
    page.getByRole(role, { name: new RegExp(`^${t(key).replace('?', '\\?')}`) }).first();
  const press = (key: string) => named('button', key).click();
  const visit = (key: string) => press(key).then(() => look(key));
  const close = () => page.keyboard.press('Escape');
  const back = () => app.button(t('common.back')).click();
  const peek = (key: string) => visit(key).then(close);
  const visitBar = (name: string) =>
    named('tab', `shell.bar.${name}`)
      .click()
      .then(() => look(name));

  await look('main');
  await peek('tabs.add');
  await peek('total.choose');
  await longPress(page.getByRole('checkbox').first());
  await look('marks').then(close);
  await visit('main.more');
  await visit('main.editTab');
  await peek('tabs.recolor');

  await app.byId('item-row').first().click();
  await look('editor');
  await peek('editor.symbolTitle');
  await visit('editor.asOfNow');
  await peek('editor.pickDate');
  await visit('item.history');
  await app.byId('history-entry').first().click();
  await look('entry');
  await peek('history.time');
  await peek('history.deleteEntry').then(back).then(back);
  await visit('editor.actions');
  await press('common.delete');

  for (const key of ['combine.title', 'exporting.title', 'trash.title', 'help.title']) {
    await press('main.more');
    await visit(key).then(back);
  }
  await visitBar('Yearly');
  await press('tabs.picker');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await look('calendar');
  for (const name of ['Pie', 'Log', 'Settings']) await visitBar(name);

  await peek('settings.sort');
  await peek('homeScreen.icon');
  for (const key of ['settings.colors', 'settings.presets', 'homeScreen.widgets', 'purchase.title'])
    await visit(key).then(back);
  await app.pickBackup('test/formats/backup-v1.zip');
  await app.byId('confirm').waitFor();
  await look('restore').then(close);
  await visit('lock.set');
  await page.keyboard.type('12345678\n12345678');
  await app.byId('set-passcode').waitFor();
  await page.goto('/?biometrics=missing');
  await app.byId('passcode-pad').waitFor();
  await look('login');
}
