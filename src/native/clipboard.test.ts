import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

it('reads the clipboard text', async () => {
  expect(await clipboard.readText()).toBe('mockString');
});
