import type { Coordinates } from '../../types/location.types';

const DEGREES = String.raw`(-?\d{1,3}\.\d{1,20})`;
const PAIR = String.raw`${DEGREES},[+ ]?${DEGREES}`;

/** Each captures the latitude, then the longitude. A marker precedes the viewport centre, which panning moves. */
const POINT_PATTERNS = [
  // Google Maps place. Earlier pairs in the URL belong to places that were opened before it.
  `^.*!3d${DEGREES}!4d${DEGREES}`,
  // Google Maps and Apple Maps marker
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  // OpenStreetMap marker, Yahoo! Map marker
  `[?&][mh]lat=${DEGREES}&[mh]lon=${DEGREES}`,
  // Apple Maps and Google Maps centre
  `[?&](?:ll|center)=${PAIR}`,
  `/@${PAIR}`,
  // Yahoo! Map centre
  `[?&]lat=${DEGREES}&(?:lon|lng)=${DEGREES}`,
  // GSI Maps and OpenStreetMap centre, after the zoom level
  String.raw`#(?:map=)?[\d.]{1,10}/${DEGREES}/${DEGREES}`,
  // RFC 5870
  `^geo:${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

const SHORT_LINK =
  /^https?:\/\/(?:maps\.app\.goo\.gl|goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p|yahoo\.jp|osm\.org\/go)\//i;

/** Only the separators are decoded, because `decodeURIComponent` throws on a truncated URL. */
function decodeSeparators(url: string): string {
  return url.replace(/%(?:2C|2B|20|21|3A|40)/gi, decodeURIComponent);
}

export function extractMapUrl(text: string): string | null {
  return /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0] ?? null;
}

/** A short link holds no coordinates, and resolving it would contact a third host. */
export function isShortLink(url: string): boolean {
  return SHORT_LINK.test(url);
}

export function parseMapUrl(url: string): Coordinates | null {
  const decodedUrl = decodeSeparators(url);
  for (const pattern of POINT_PATTERNS) {
    const match = pattern.exec(decodedUrl);
    if (match) return { lat: Number(match[1]), lon: Number(match[2]) };
  }
  return null;
}
