import { Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { links } from './links';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

describe('links', () => {
  it('opens a URL with the system', async () => {
    await links.openUrl('https://listing.example/');

    expect(Linking.openURL).toHaveBeenCalledWith('https://listing.example/');
  });

  it("opens the app's page in the system settings", async () => {
    await links.openSystemSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
