import type { Coordinates } from '../../types/location.types';

/** 重ねるハザードマップ, the ministry's own viewer, centred on `point`. */
export function getOfficialMapUrl({ lat, lon }: Coordinates): string {
  return `https://disaportal.gsi.go.jp/maps/index.html?ll=${lat.toFixed(6)},${lon.toFixed(6)}&z=16`;
}
