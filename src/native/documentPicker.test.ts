// The package's export map omits its Jest setup and the module that the setup mocks.
import { mockDocPickerResponse } from '../../node_modules/@react-native-documents/picker/jest/build/jest/setup';
import { NativeDocumentPicker } from '../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker';
import { addFile, disk, readFile, resetDisk } from '../../test/native/fakeFileSystem';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/native/fakeFileSystem'));

const PICKED_PATH = '/mock/uri/mockName.pdf';
const originalFetch = globalThis.fetch;

beforeEach(() => {
  resetDisk();
  addFile(PICKED_PATH, '{"name":"木場"}');
  globalThis.fetch = async (uri) => ({ text: () => readFile(uri.replace('file://', ''), 'utf8') });
  NativeDocumentPicker.keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    addFile(`/app/Caches/1/${fileName}`, await readFile(PICKED_PATH, 'utf8'));
    return [{ status: 'success', localUri: `file:///app/Caches/1/${fileName}` }];
  });
});

afterEach(() => {
  globalThis.fetch = originalFetch;
});

describe('documentPicker', () => {
  it('returns the name and size of each document', async () => {
    expect(await documentPicker.pickDocuments()).toMatchObject([
      { fileName: 'mockName.pdf', byteCount: 1234 },
    ]);
  });

  it('reads a document again after the system deleted the picked file', async () => {
    const [document] = await documentPicker.pickDocuments();
    await document.readText();
    disk.files.delete(PICKED_PATH);

    expect(await document.readText()).toBe('{"name":"木場"}');
  });

  it('copies nothing until the text is read', async () => {
    await documentPicker.pickDocuments();

    expect([...disk.files.keys()]).toEqual([PICKED_PATH]);
  });

  it('rejects the read when the document cannot be copied', async () => {
    NativeDocumentPicker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    const [document] = await documentPicker.pickDocuments();

    await expect(document.readText()).rejects.toThrow('No space left');
  });

  it('rejects the read when iOS cannot decode the bytes', async () => {
    globalThis.fetch = async () => ({ text: async () => null });
    const [document] = await documentPicker.pickDocuments();

    await expect(document.readText()).rejects.toThrow('is not UTF-8 text');
  });

  it('accepts a document whose provider states no name or size', async () => {
    NativeDocumentPicker.pick.mockResolvedValueOnce([{ ...mockDocPickerResponse, name: null, size: null }]);

    expect(await documentPicker.pickDocuments()).toMatchObject([{ fileName: '', byteCount: 0 }]);
  });

  it('returns no documents when the user cancels', async () => {
    NativeDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.pickDocuments()).toEqual([]);
  });

  it('rejects for any other error code', async () => {
    NativeDocumentPicker.pick.mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(documentPicker.pickDocuments()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  });
});
