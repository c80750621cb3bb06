import { Platform } from 'react-native';
import Share from 'react-native-share';
import { disk, resetDisk } from '../../test/native/fakeFileSystem';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/native/fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'notebook 1.json',
  mimeType: 'application/json',
  text: '{"name":"𠮷田ビル 🏢 100%"}',
};

beforeEach(() => {
  resetDisk();
  Platform.OS = 'ios';
  Share.open.mockReset().mockResolvedValue({ success: true, message: '' });
});

describe('sharing', () => {
  it('shares text as a message', async () => {
    await sharing.shareText('70 m²');

    expect(Share.open).toHaveBeenCalledWith({ message: '70 m²', failOnCancel: false });
  });

  it.each([
    ['ios', true, 'shared'],
    ['ios', false, 'cancelled'],
    ['android', false, 'shared'],
  ])('on %s converts success=%s to %s', async (platform, success, outcome) => {
    Platform.OS = platform;
    Share.open.mockResolvedValue({ success, message: '' });

    expect(await sharing.shareText('70 m²')).toBe(outcome);
  });

  it('writes a shared file as UTF-8', async () => {
    await sharing.shareFile(FILE);

    expect(disk.files.get('/app/tmp/notebook 1.json').bytes.toString('utf8')).toBe(FILE.text);
  });

  it('shares a file by its percent-encoded URI', async () => {
    await sharing.shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///app/tmp/notebook%201.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('rejects with diskFull when the file does not fit', async () => {
    disk.isWritable = false;
    disk.freeBytes = 1_000_000;

    await expect(sharing.shareFile(FILE)).rejects.toMatchObject({ reason: 'diskFull' });
  });
});
