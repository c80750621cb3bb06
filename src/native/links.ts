import { Linking } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { Links } from '../types/device.types';

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => openSettings('application'),
};
