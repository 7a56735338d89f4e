import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LANGUAGES, type Language } from '../types/language';
import { en } from './en/translation';
import { zh } from './zh/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's languages that the app has, or else English. */
export function findDeviceLanguage(languageTags: readonly string[]): Language {
  const languageCodes = languageTags.map(tag => tag.split('-')[0]);
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some(language => language === code)) ??
    'en'
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    // Strings are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
