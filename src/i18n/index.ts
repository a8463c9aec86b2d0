import { createInstance, type i18n } from 'i18next';
import { amount } from './text/amount';
import { common } from './text/common';
import { editor } from './text/editor';
import { history } from './text/history';
import { item } from './text/item';
import { main } from './text/main';
import { settings } from './text/settings';
import { shell } from './text/shell';
import { tabs } from './text/tabs';
import { total } from './text/total';
import type { Language } from './translated';

const AREAS = { amount, common, editor, history, item, main, settings, shell, tabs, total };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] } };
  }
}

/** Speaks the first of the user's languages that the app has, or else English. */
export function createI18n(languageTags: readonly string[]): i18n {
  const known = languageTags.find((tag) => /^(en|ja)\b/.test(tag));
  const language: Language = known?.startsWith('ja') ? 'ja' : 'en';
  const translation = Object.fromEntries(
    Object.entries(AREAS).map(([area, text]) => [area, text[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // Users' names go into these texts, and must come out as typed.
    interpolation: { escapeValue: false },
  });
  return instance;
}
