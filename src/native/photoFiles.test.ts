import { addFile, disk, resetDisk } from '../../test/native/fakeFileSystem';
import { photoFiles } from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/native/fakeFileSystem'));

beforeEach(resetDisk);

describe('photoFiles', () => {
  it('resolves a file name to a file URI in the document directory', () => {
    expect(photoFiles.getUri('a.jpg')).toBe('file:///app/Documents/photos/a.jpg');
  });

  it('lists no files before the photo directory exists', async () => {
    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  it('moves a picked file from its percent-encoded URI', async () => {
    addFile('/app/tmp/living room.jpg', 'abc');

    await photoFiles.moveFile('file:///app/tmp/living%20room.jpg', 'a.jpg');

    expect([...disk.files.keys()]).toEqual(['/app/Documents/photos/a.jpg']);
  });

  it('replaces an existing file', async () => {
    await photoFiles.writeBase64('a.jpg', 'b2xk');
    await photoFiles.writeBase64('a.jpg', 'bmV3');

    expect(await photoFiles.readBase64('a.jpg')).toBe('bmV3');
  });

  it('keeps the existing file when its replacement cannot be written', async () => {
    await photoFiles.writeBase64('a.jpg', 'b2xk');
    disk.isWritable = false;

    await expect(photoFiles.writeBase64('a.jpg', 'bmV3')).rejects.toMatchObject({ reason: 'writeFailed' });

    expect(await photoFiles.readBase64('a.jpg')).toBe('b2xk');
  });

  it('reports diskFull for a write that iOS rejects as ENOENT on a full disk', async () => {
    disk.isWritable = false;
    disk.freeBytes = 4_096;

    await expect(photoFiles.writeBase64('a.jpg', 'YWJj')).rejects.toMatchObject({ reason: 'diskFull' });
  });

  it('returns the byte count of a file', async () => {
    await photoFiles.writeBase64('a.jpg', 'YWJj');

    expect(await photoFiles.getByteCount('a.jpg')).toBe(3);
  });

  it.each(['readBase64', 'getByteCount'])('%s resolves with null for a missing file', async (method) => {
    expect(await photoFiles[method]('a.jpg')).toBeNull();
  });

  it('deletes a file', async () => {
    await photoFiles.writeBase64('a.jpg', 'YWJj');

    await photoFiles.deleteFile('a.jpg');

    expect(await photoFiles.listFileNames()).toEqual([]);
  });

  it('resolves when the file to delete is already missing', async () => {
    await expect(photoFiles.deleteFile('a.jpg')).resolves.toBeUndefined();
  });

  it.each(['../a.jpg', 'nested/a.jpg', '..', ''])('writes nothing for fileName=%j', async (fileName) => {
    await expect(photoFiles.writeBase64(fileName, 'YWJj')).rejects.toThrow('does not match');

    expect(disk.files.size).toBe(0);
  });
});
