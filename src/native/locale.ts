import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../i18n/language';
import type { Locale } from '../types/device.types';

export const locale: Locale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
