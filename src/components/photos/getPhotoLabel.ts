import type { TFunction } from 'i18next';
import type { Photo } from '../../types/property.types';

export function getPhotoLabel(t: TFunction, { caption }: Photo, index: number): string {
  const number = index + 1;
  return caption ? t('photos.labelWithCaption', { number, caption }) : t('photos.label', { number });
}
