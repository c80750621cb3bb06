import Config from 'react-native-config';
import { readBuildConfig } from './buildConfig';

jest.mock('react-native-config', () => ({ MLIT_API_KEY: undefined }));

describe('readBuildConfig', () => {
  it.each([
    ['abc', 'abc'],
    ['abc\r', 'abc'],
    ['', null],
    [undefined, null],
  ])('converts MLIT_API_KEY=%j to publisherApiKey=%j', (value, expected) => {
    Config.MLIT_API_KEY = value;

    expect(readBuildConfig().publisherApiKey).toBe(expected);
  });
});
