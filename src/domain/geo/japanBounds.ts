import type { Coordinates } from '../../types/location.types';

/** Boxes around the island groups. One box around all of Japan would contain Korea and Vladivostok. */
const JAPAN_BOUNDS = [
  // Hokkaido
  { south: 41.3, north: 45.6, west: 139.2, east: 146 },
  // Eastern Honshu and the Izu islands
  { south: 32.3, north: 41.6, west: 135.5, east: 142.2 },
  // Western Honshu, Shikoku and the Oki islands
  { south: 32.6, north: 36.4, west: 130.7, east: 135.5 },
  // Kyushu, Tsushima and the Goto islands
  { south: 30.1, north: 34.75, west: 128.5, east: 132.2 },
  // The Tokara, Amami, Okinawa and Daito islands
  { south: 25.7, north: 30.1, west: 126.6, east: 131.4 },
  // The Sakishima islands
  { south: 24, north: 26, west: 122.9, east: 125.6 },
  // The Ogasawara islands
  { south: 24.1, north: 27.8, west: 140.8, east: 142.3 },
];

export function isInJapan({ lat, lon }: Coordinates): boolean {
  return JAPAN_BOUNDS.some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
}
