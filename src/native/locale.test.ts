import { findBestLanguageTag } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));

describe('locale', () => {
  it('returns Japanese when the phone prefers it', () => {
    findBestLanguageTag.mockReturnValue({ languageTag: 'ja', isRTL: false });

    expect(locale.getLanguage()).toBe('ja');
  });

  it('returns English when the phone lists neither language', () => {
    findBestLanguageTag.mockReturnValue(undefined);

    expect(locale.getLanguage()).toBe('en');
  });
});
