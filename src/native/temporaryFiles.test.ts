import { addFile, disk, resetDisk } from '../../test/native/fakeFileSystem';
import { deleteExpiredTemporaryFiles } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/native/fakeFileSystem'));

const NOW = new Date('2026-08-15T12:00:00Z');

beforeEach(resetDisk);

describe('deleteExpiredTemporaryFiles', () => {
  it('deletes only files older than an hour', async () => {
    addFile('/app/tmp/expired.json', '{}', new Date('2026-08-15T10:59:00Z'));
    addFile('/app/tmp/recent.json', '{}', new Date('2026-08-15T11:01:00Z'));

    await deleteExpiredTemporaryFiles(NOW);

    expect([...disk.files.keys()]).toEqual(['/app/tmp/recent.json']);
  });

  it('keeps subdirectories', async () => {
    disk.directories.add('/app/tmp/http-cache');
    addFile('/app/tmp/http-cache/journal', '');

    await deleteExpiredTemporaryFiles(NOW);

    expect([...disk.files.keys()]).toEqual(['/app/tmp/http-cache/journal']);
  });
});
