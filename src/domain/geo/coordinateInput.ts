import { round } from 'es-toolkit';
import { MAX_PASTED_TEXT_LENGTH } from '../../config/limits';
import type { Coordinates, CoordinatesParseIssue } from '../../types/location.types';
import { parseCoordinatePair } from './coordinatePair';
import { isInJapan } from './japanBounds';
import { extractMapUrl, isShortLink, parseMapUrl } from './mapUrl';

/** About 1 cm. */
const DECIMAL_PLACES = 7;

type CoordinateInput =
  { kind: 'point'; point: Coordinates } | { kind: 'refused'; reason: CoordinatesParseIssue };

function checkPoint({ lat, lon }: Coordinates): CoordinateInput {
  if (isInJapan({ lat, lon })) {
    return { kind: 'point', point: { lat: round(lat, DECIMAL_PLACES), lon: round(lon, DECIMAL_PLACES) } };
  }
  return { kind: 'refused', reason: isInJapan({ lat: lon, lon: lat }) ? 'swapped' : 'outsideJapan' };
}

/** Parses what a map app copies: a coordinate pair, or a URL with any text around it. Makes no request. */
export function parseCoordinateInput(text: string): CoordinateInput {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { kind: 'refused', reason: 'unreadable' };

  const url = extractMapUrl(text);
  const point = url ? parseMapUrl(url) : parseCoordinatePair(text.trim());
  if (point) return checkPoint(point);
  if (!url) return { kind: 'refused', reason: 'unreadable' };
  return { kind: 'refused', reason: isShortLink(url) ? 'shortLink' : 'linkWithoutPoint' };
}

/** Keeps a decimal place on whole degrees, which `parseCoordinateInput` would otherwise refuse. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => (Number.isInteger(degrees) ? degrees.toFixed(1) : degrees)).join(', ');
}
