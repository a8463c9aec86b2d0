import { createInstance, type i18n } from 'i18next';
import * as AREAS from './text';
import type { Language } from './translated';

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
