import { buildDocument, buildExportText } from '../../test/backupFactories';
import { buildPhoto } from '../../test/factories';
import { mergeFiles, validateDocuments } from './backupImport.service';

const ignoreProgress = () => {};

async function getRefusalReason(document) {
  const { refusedFiles } = await validateDocuments([document], ignoreProgress);
  return refusedFiles[0].refusal.reason;
}

describe('validateDocuments', () => {
  it('refuses an oversized file without reading it', async () => {
    const readText = jest.fn();

    expect(await getRefusalReason(buildDocument('', { byteCount: 50_000_001, readText }))).toBe('tooLarge');
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses an oversized file whose size is not stated', async () => {
    expect(await getRefusalReason(buildDocument('x'.repeat(50_000_001), { byteCount: 0 }))).toBe('tooLarge');
  });

  it('refuses a file that cannot be read', async () => {
    const readText = () => Promise.reject(new Error('ENOENT'));

    expect(await getRefusalReason(buildDocument('{}', { readText }))).toBe('unreadable');
  });

  it('names each refused file', async () => {
    const documents = [buildDocument(buildExportText()), buildDocument('', { fileName: 'blank.json' })];

    const { refusedFiles } = await validateDocuments(documents, ignoreProgress);

    expect(refusedFiles).toEqual([{ fileName: 'blank.json', refusal: { reason: 'empty' } }]);
  });

  it('orders parts by their number', async () => {
    const documents = [10, 2].map((partNumber) =>
      buildDocument(buildExportText({ partNumber, partCount: 10 })),
    );

    const { files } = await validateDocuments(documents, ignoreProgress);

    expect(files.map(({ partNumber }) => partNumber)).toEqual([2, 10]);
  });
});

describe('mergeFiles', () => {
  it('passes the photo contents to mergeRecords', async () => {
    const { files } = await validateDocuments([buildDocument(buildExportText())], ignoreProgress);
    const mergeRecords = jest.fn();

    await mergeFiles(files, mergeRecords, ignoreProgress);

    expect(mergeRecords).toHaveBeenCalledWith(files[0].records, new Map([[buildPhoto().id, '/9j/2Q==']]));
  });

  it('merges nothing from a file that became invalid after validation', async () => {
    const readText = jest.fn().mockResolvedValueOnce(buildExportText()).mockResolvedValueOnce('');
    const { files } = await validateDocuments([buildDocument('', { readText })], ignoreProgress);
    const mergeRecords = jest.fn();

    await expect(mergeFiles(files, mergeRecords, ignoreProgress)).rejects.toThrow('second read: empty');
    expect(mergeRecords).not.toHaveBeenCalled();
  });
});
