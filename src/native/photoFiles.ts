import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '../types/device.types';
import { runNativeWrite } from './storageErrors';
import { getTemporaryPath } from './temporaryFiles';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
/** One path segment, so that no name can address a file outside `PHOTO_DIRECTORY`. */
const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

function getPath(fileName: string): string {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new RangeError(`fileName=${JSON.stringify(fileName)} does not match ${FILE_NAME_PATTERN.source}.`);
  }
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** iOS refuses to move onto an existing file, so the destination is deleted first. */
async function replaceFile(sourcePath: string, destinationPath: string): Promise<void> {
  await mkdir(PHOTO_DIRECTORY);
  await deleteIfPresent(destinationPath);
  await moveFile(sourcePath, destinationPath);
}

export const photoFiles: PhotoFiles = {
  getUri: (fileName) => `file://${getPath(fileName)}`,

  async listFileNames() {
    return (await exists(PHOTO_DIRECTORY)) ? readdir(PHOTO_DIRECTORY) : [];
  },

  // The library strips `file://` but does not percent-decode.
  moveFile: (sourceUri, fileName) =>
    runNativeWrite(`fileName=${fileName}`, () =>
      replaceFile(decodeURIComponent(sourceUri), getPath(fileName)),
    ),

  async readBase64(fileName) {
    const path = getPath(fileName);
    return (await exists(path)) ? readFile(path, 'base64') : null;
  },

  async getByteCount(fileName) {
    const path = getPath(fileName);
    return (await exists(path)) ? (await stat(path)).size : null;
  },

  // A write that fails midway must not leave a truncated file under the photo's name.
  writeBase64: (fileName, base64) =>
    runNativeWrite(`fileName=${fileName}`, async () => {
      const destinationPath = getPath(fileName);
      const temporaryPath = getTemporaryPath(fileName);
      await writeFile(temporaryPath, base64, 'base64');
      await replaceFile(temporaryPath, destinationPath);
    }),

  deleteFile: (fileName) => runNativeWrite(`fileName=${fileName}`, () => deleteIfPresent(getPath(fileName))),
};
