import { MAX_PHOTO_EDGE_PX } from '../../src/config/limits';
import type { ImagePicker, ImagePickResult, PickedImage } from '../../src/types/device.types';
import { chooseFiles } from './browserDevice';

const ROOM_PALETTES = [
  { wall: '#EFE7DA', floor: '#B98B5E', sky: '#BFE0F5', sofa: '#51708F' },
  { wall: '#E3E9E4', floor: '#8F6B4A', sky: '#FAD9B0', sofa: '#B0654F' },
  { wall: '#E6E4EC', floor: '#CDB08A', sky: '#9CC4EA', sofa: '#5E7F68' },
] as const;

async function encodeAsJpeg(sourceUrl: string): Promise<PickedImage> {
  const image = Object.assign(new Image(), { src: sourceUrl });
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  const size = { width: Math.round(image.width * scale), height: Math.round(image.height * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg', 0.8), ...size };
}

/** A drawing of a living room, in colours that vary with `index`. */
export function drawSamplePhoto(index: number): Promise<PickedImage> {
  const { wall, floor, sky, sofa } = ROOM_PALETTES[index % ROOM_PALETTES.length] ?? ROOM_PALETTES[0];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 80 60">
    <path fill="${wall}" d="M0 0h80v60H0z"/><path fill="${floor}" d="M0 44h80v16H0z"/>
    <path fill="${sky}" d="M34 10h34v32H34z"/>
    <path fill="#122A47" opacity=".18" d="M36 42V29h6v13m2 0V22h7v20m3 0V32h5v10m2 0V26h6v16"/>
    <path fill="none" stroke="#fff" stroke-width="1.2" d="M34 10h34v32H34zM51 10v32"/>
    <path fill="#fff" opacity=".22" d="M34 44h34L56 60H14z"/>
    <rect x="7" y="32" width="23" height="10" rx="2.5" fill="${sofa}" opacity=".85"/>
    <rect x="5" y="38" width="27" height="9" rx="2.5" fill="${sofa}"/>
    <path fill="#fff" d="M12 15h13v10H12z"/><circle cx="18.5" cy="20" r="2.5" fill="#D1A14E"/>
    <ellipse cx="73" cy="34" rx="3.5" ry="7" fill="#5C8A5E"/><path fill="#fff" d="M70 41h6l-1 7h-4z"/>
  </svg>`;
  return encodeAsJpeg(`data:image/svg+xml,${encodeURIComponent(svg)}`);
}

/** The camera draws a sample picture; the library is the browser's file dialog. */
export function createImagePicker(cameraResult?: ImagePickResult): ImagePicker {
  let photoCount = 0;
  return {
    takePhoto: async () => cameraResult ?? { kind: 'picked', images: [await drawSamplePhoto(photoCount++)] },
    pickFromLibrary: async () => {
      const files = await chooseFiles('image/*');
      if (files.length === 0) return { kind: 'cancelled' };
      const images = await Promise.all(files.map((file) => encodeAsJpeg(URL.createObjectURL(file))));
      return { kind: 'picked', images };
    },
  };
}
