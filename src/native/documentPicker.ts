import { moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { once } from 'es-toolkit';
import type { DocumentPicker, PickedDocument } from '../types/device.types';
import { createId } from '../utils/createId';
import { getTemporaryPath } from './temporaryFiles';

/** The picked URI is short-lived: a `content://` grant on Android, a copy that the system deletes on iOS. */
async function copyToTemporaryFile(uri: string): Promise<string> {
  const fileName = createId();
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

  // The library copies into a new subdirectory, which `deleteExpiredTemporaryFiles` would skip.
  const path = getTemporaryPath(fileName);
  await moveFile(decodeURIComponent(copy.localUri), path);
  return path;
}

/** `fetch` decodes natively. The file system library decodes in JavaScript, too slowly for 40 MB. */
async function readUtf8File(path: string): Promise<string> {
  const response = await fetch(`file://${encodeURI(path)}`);
  // iOS resolves with null for bytes that are not UTF-8.
  const text: string | null = await response.text();
  if (text === null) throw new TypeError(`path=${path} is not UTF-8 text.`);
  return text;
}

function convertDocument({ name, size, uri }: DocumentPickerResponse): PickedDocument {
  // Copied on the first read, so that a file refused for its size is never copied.
  const getCopyPath = once(() => copyToTemporaryFile(uri));
  return {
    fileName: name ?? '',
    byteCount: size ?? 0,
    readText: async () => readUtf8File(await getCopyPath()),
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocuments() {
    try {
      // No type filter: mail and chat apps often save JSON as application/octet-stream.
      const documents = await pick({ mode: 'import', allowMultiSelection: true });
      return documents.map(convertDocument);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
