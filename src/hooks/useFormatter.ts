import { useTranslation } from 'react-i18next';
import { FORMATTERS, type Formatter } from '../i18n/formatters';
import type { Language } from '../i18n/language';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ja' ? 'ja' : 'en';
}

export function useFormatter(): Formatter {
  return FORMATTERS[useLanguage()];
}
