import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { disk, resetDisk } from '../../test/native/fakeFileSystem';
import { imagePicker } from './imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../test/native/fakeFileSystem'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));

const IMAGE = { uri: 'file:///app/tmp/a.jpg', width: 1600, height: 1200 };
const ASSET = { ...IMAGE, fileSize: 300_000, type: 'image/jpg' };

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  Platform.OS = 'ios';
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

describe('takePhoto', () => {
  it('returns the captured image', async () => {
    expect(await imagePicker.takePhoto()).toEqual({ kind: 'picked', images: [IMAGE], skippedCount: 0 });
  });

  it.each([
    ['denied', 'permissionDenied'],
    ['blocked', 'permissionDenied'],
    ['unavailable', 'cameraUnavailable'],
  ])('converts the iOS permission status %s to %s', async (status, kind) => {
    request.mockResolvedValueOnce(status);

    expect(await imagePicker.takePhoto()).toEqual({ kind });
  });

  it('requests no permission on Android', async () => {
    Platform.OS = 'android';

    await imagePicker.takePhoto();

    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'failed'],
  ])('converts the response %j to %s', async (response, kind) => {
    launchCamera.mockResolvedValue(response);

    expect(await imagePicker.takePhoto()).toEqual({ kind });
  });

  it('reports diskFull when the library could not write the image on a full disk', async () => {
    disk.freeBytes = 0;
    launchCamera.mockResolvedValue({ assets: [IMAGE] });

    expect(await imagePicker.takePhoto()).toEqual({ kind: 'diskFull' });
  });
});

describe('pickFromLibrary', () => {
  it('asks for up to 20 photos, re-encoded within 1,600 px', async () => {
    await imagePicker.pickFromLibrary();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.8,
      selectionLimit: 20,
    });
  });

  it('requests no permission', async () => {
    await imagePicker.pickFromLibrary();

    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    ['was not resized', { width: 4032, height: 3024 }],
    ['was not decoded', { width: -1, height: -1 }],
    ['was not written', { fileSize: undefined }],
  ])('skips and counts an image that %s', async (_description, defect) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, ...defect }, ASSET] });

    expect(await imagePicker.pickFromLibrary()).toEqual({ kind: 'picked', images: [IMAGE], skippedCount: 1 });
  });
});
