import { writeFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareOutcome, Sharing } from '../types/device.types';
import { runNativeWrite } from './storageErrors';
import { getTemporaryPath } from './temporaryFiles';

// Built into Hermes, but absent from React Native's type declarations.
declare function btoa(binaryText: string): string;

/** The file system library's own UTF-8 encoder allocates an array element per byte, and an export has up to 40 million. */
function encodeBase64(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

/** Given no anchor, the library centres the iPad popover on the screen. */
async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // Android reports completed shares as cancelled: https://github.com/react-native-share/react-native-share/issues/1664
  return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
}

export const sharing: Sharing = {
  shareText: (text) => openShareSheet({ message: text }),

  // The file outlives the call, because on Android the receiving app reads it later.
  async shareFile({ fileName, mimeType, text }) {
    const path = getTemporaryPath(fileName);
    await runNativeWrite(`fileName=${fileName}`, () => writeFile(path, encodeBase64(text), 'base64'));
    return openShareSheet({ url: `file://${encodeURI(path)}`, type: mimeType });
  },
};
