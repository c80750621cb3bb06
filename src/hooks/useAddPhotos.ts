import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImagePickResult, PickedImage } from '../types/device.types';
import { showToast } from '../utils/showToast';
import { useActions, useServices } from './useAppContext';
import { useRunAction } from './useRunAction';

export type PhotoSource = 'camera' | 'library';
export type CameraIssue = 'permissionDenied' | 'cameraUnavailable';

interface AddPhotos {
  /** The source whose images are being picked or saved. */
  busySource: PhotoSource | null;
  cameraIssue: CameraIssue | null;
  addPhotos: (source: PhotoSource) => Promise<void>;
  close: () => void;
}

/** Calls `onClose` after a success or a cancellation. A failure leaves the choice of source open. */
export function useAddPhotos(propertyId: string, onClose: () => void): AddPhotos {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const actions = useActions();
  const runAction = useRunAction();
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [cameraIssue, setCameraIssue] = useState<CameraIssue | null>(null);

  function close(): void {
    setCameraIssue(null);
    onClose();
  }

  async function saveImages(images: PickedImage[], skippedCount = 0): Promise<void> {
    await actions.addPhotos(propertyId, images);
    close();
    const addedCount = images.length;
    if (skippedCount === 0) return showToast('success', t('photos.added', { count: addedCount }));
    showToast('error', t('photos.partlyAdded', { addedCount, total: addedCount + skippedCount }));
  }

  async function handleResult(result: ImagePickResult): Promise<void> {
    switch (result.kind) {
      case 'picked':
        return saveImages(result.images, result.skippedCount);
      case 'cancelled':
        return close();
      case 'permissionDenied':
      case 'cameraUnavailable':
        return setCameraIssue(result.kind);
      case 'diskFull':
        return showToast('error', t('common.errors.diskFull'));
      case 'failed':
        return showToast('error', t('photos.failed'));
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    // The native picker holds one callback, so a second launch would orphan the first.
    if (busySource !== null) return;
    setBusySource(source);
    const pickImages = source === 'camera' ? imagePicker.takePhoto : imagePicker.pickFromLibrary;
    await runAction(async () => handleResult(await pickImages()));
    setBusySource(null);
  }

  return { busySource, cameraIssue, addPhotos, close };
}
