import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { ja } from './ja';
import type { Language } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Hermes has no `Intl.PluralRules`, so i18next applies the English plural rule to every language there.
 * The Japanese strings therefore define both `_one` and `_other`, which their type enforces.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
