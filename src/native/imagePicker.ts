import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_PHOTO_EDGE_PX, MAX_PHOTOS_PER_PICK } from '../config/limits';
import type { ImagePicker, ImagePickResult, PickedImage } from '../types/device.types';
import { isDiskFull } from './storageErrors';

const RESIZE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  // A quality below 1 makes both platforms re-encode, which turns HEIC into JPEG and drops the GPS tags.
  quality: 0.8,
};

/**
 * The library reports no error for an image that it could not write, decode or resize. It returns an asset
 * with no file size, a non-positive width or the original dimensions.
 */
function convertAsset({ uri, fileSize, width = 0, height = 0 }: Asset): PickedImage | null {
  if (!uri || !fileSize) return null;
  if (Math.min(width, height) <= 0 || Math.max(width, height) > MAX_PHOTO_EDGE_PX) return null;
  return { uri, width, height };
}

async function convertResponse(response: ImagePickerResponse): Promise<ImagePickResult> {
  if (response.didCancel) return { kind: 'cancelled' };
  if (response.errorCode === 'camera_unavailable') return { kind: 'cameraUnavailable' };
  if (response.errorCode === 'permission') return { kind: 'permissionDenied' };

  const assets = response.assets ?? [];
  const images = assets.map(convertAsset).filter((image) => image !== null);
  if (images.length === 0) return { kind: (await isDiskFull()) ? 'diskFull' : 'failed' };
  return { kind: 'picked', images, skippedCount: assets.length - images.length };
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    // Without this request iOS shows a black viewfinder after a denial. Android starts the phone's camera
    // app, which needs no permission as long as the manifest declares none.
    if (Platform.OS === 'ios') {
      const status = await request(PERMISSIONS.IOS.CAMERA);
      if (status === RESULTS.UNAVAILABLE) return { kind: 'cameraUnavailable' };
      if (status !== RESULTS.GRANTED) return { kind: 'permissionDenied' };
    }
    return convertResponse(await launchCamera({ ...RESIZE_OPTIONS, presentationStyle: 'fullScreen' }));
  },

  // Both system pickers run out of process and need no permission, so limited photo access never applies.
  // The `includeExtra` option would change that.
  async pickFromLibrary() {
    return convertResponse(
      await launchImageLibrary({ ...RESIZE_OPTIONS, selectionLimit: MAX_PHOTOS_PER_PICK }),
    );
  },
};
