import type { Coordinates } from '../../types/location.types';

const MAX_PAIR_LENGTH = 120;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;

const DIRECTIONS_BY_LABEL: Record<string, string> = {
  北緯: 'N',
  南緯: 'S',
  東経: 'E',
  西経: 'W',
  緯度: 'N',
  経度: 'E',
  LATITUDE: 'N',
  LONGITUDE: 'E',
  LAT: 'N',
  LON: 'E',
  LNG: 'E',
};
const LABEL = new RegExp(Object.keys(DIRECTIONS_BY_LABEL).join('|'), 'g');

/** Google Maps documents the form `35 40.38, 139 48.36`. */
const DEGREES_AND_DECIMAL_MINUTES = /(?<![\d.])(\d{1,3}) (\d{1,2}\.\d+)(?=,|$)/g;

const SIXTIETHS = String.raw`[0-5]?\d(?:\.\d+)?`;
const ANGLE = String.raw`-?\d{1,3}(?:\.\d+°?|°${SIXTIETHS}'(?:${SIXTIETHS}"?)?)`;
/** Anywhere except inside a run of digits. */
const SEPARATOR = String.raw`(?: |(?<!\d)|(?!\d))`;
const PAIR_PATTERNS = [
  new RegExp(`^(${ANGLE}[NSEW]?)${SEPARATOR}(${ANGLE}[NSEW]?)$`),
  new RegExp(`^([NSEW]${ANGLE})${SEPARATOR}([NSEW]${ANGLE})$`),
];

/** Reduces every notation to the form `35°40'22.8"N 139°48'21.6"E`, with at most one space. */
function normalizeNotation(text: string): string {
  return text
    .replace(/[º˚]|(?<![緯経])度/g, '°')
    .replace(/[´’′分]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .replace(/''|[”秒]|′′/g, '"')
    .replace(/−/g, '-')
    .replace(LABEL, (label) => DIRECTIONS_BY_LABEL[label] ?? label)
    .replace(DEGREES_AND_DECIMAL_MINUTES, "$1°$2'")
    .replace(/[\s,、;/:=()[\]]+/g, ' ')
    .replace(/ (?=[°'"NSEW])/g, '')
    .replace(/([°'NSEW]) /g, '$1')
    .trim();
}

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  const magnitude = degrees + (minutes + seconds / SECONDS_PER_MINUTE) / MINUTES_PER_DEGREE;
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}

/** Parses two angles in decimal degrees or in degrees, minutes and seconds. Whole degrees are too coarse to accept. */
export function parseCoordinatePair(text: string): Coordinates | null {
  if (text.length > MAX_PAIR_LENGTH) return null;
  const notation = normalizeNotation(text);
  const [, first, second] = PAIR_PATTERNS.map((pattern) => pattern.exec(notation)).find(Boolean) ?? [];
  if (!first || !second) return null;

  const isLongitudeFirst = /[EW]/.test(first) && /[NS]/.test(second);
  const [latText, lonText] = isLongitudeFirst ? [second, first] : [first, second];
  return { lat: parseAngle(latText), lon: parseAngle(lonText) };
}
