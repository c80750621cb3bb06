import { MAX_PASTED_TEXT_LENGTH } from '../../config/limits';
import { findRegionCode } from './regionCodes';

export type ListingUrlIssue = 'noUrl' | 'tooLong' | 'unsupportedHost' | 'notUsedCondominium';

type ListingUrlResult = { kind: 'listing'; listingUrl: string } | { kind: ListingUrlIssue };

/** SUUMO's listing type: the `bs` query parameter, and `ryoikiShuCd` in a page. */
export const USED_CONDOMINIUM_CODE = '011';

const LISTING_ORIGIN = 'https://suumo.jp';
const QUERY_FORM_PATH = '/jj/bukken/shosai/JJ010FJ100/';
/** The parameters that select a listing. The others track the visitor. */
const QUERY_FORM_PARAMETERS = ['ar', 'bs', 'nc', 'ta', 'sc'];

const ASCII_WORD_PATTERN = /[!-~]+/g;
const SCHEME_PATTERN = /https?:\/\//i;
/** Anchored through the character after the host, because React Native's `URL` misreads hosts. */
const SUUMO_URL_PATTERN = /^(?:https?:\/\/)?(?:www\.|smp\.)?suumo\.jp([/?][^#]*)?(?:#.*)?$/i;
const CANONICAL_PATH_PATTERN = /^\/ms\/chuko\/[a-z_]{1,20}\/sc_\w{1,60}\/nc_\d{1,12}(?!\w)/;
const ENCODED_QUERY_PATH_PATTERN = /^\/chukomansion\/__JJ_JJ010FJ100_(\w+)\.html/;
const SMARTPHONE_PATH_PATTERN = /^(?:\/sp)?\/chukomansion\/([a-z_]+)\/sc_\w+\/pj_(\d{1,12})(?!\w)/;
const LISTING_ID_PATTERN = /(?:\/nc_|[?&]nc=)(\d+)/;

/** Returns the path and query of a URL on SUUMO's host, and `null` for any other host. */
export function getSuumoPath(url: string): string | null {
  const match = SUUMO_URL_PATTERN.exec(url);
  return match ? (match[1] ?? '/') : null;
}

function buildQueryFormPath(query: string): string | null {
  const parameters = QUERY_FORM_PARAMETERS.flatMap(
    (name) => new RegExp(String.raw`(?:^|[?&])(${name}=\d{1,12})(?!\w)`).exec(query)?.[1] ?? [],
  );
  const hasListingId = parameters.some((parameter) => parameter.startsWith('nc='));
  if (!hasListingId || !parameters.includes(`bs=${USED_CONDOMINIUM_CODE}`)) return null;
  return `${QUERY_FORM_PATH}?${parameters.join('&')}`;
}

function normalizeListingPath(path: string): string | null {
  const canonicalPath = CANONICAL_PATH_PATTERN.exec(path)?.[0];
  if (canonicalPath) return `${canonicalPath}/`;

  if (path.startsWith(`${QUERY_FORM_PATH}?`)) return buildQueryFormPath(path);

  const encodedQuery = ENCODED_QUERY_PATH_PATTERN.exec(path)?.[1];
  if (encodedQuery) return buildQueryFormPath(encodedQuery.replace(/z1/g, '=').replace(/z2/g, '&'));

  const [, prefectureSlug = '', listingId] = SMARTPHONE_PATH_PATTERN.exec(path) ?? [];
  const regionCode = findRegionCode(prefectureSlug);
  if (regionCode) return buildQueryFormPath(`ar=${regionCode}&bs=${USED_CONDOMINIUM_CODE}&nc=${listingId}`);

  return null;
}

/** A word counts from its first scheme, so a SUUMO URL in another URL's query is not a URL of its own. */
function findUrls(text: string): string[] {
  return (text.match(ASCII_WORD_PATTERN) ?? []).flatMap((word) => {
    const schemeIndex = word.search(SCHEME_PATTERN);
    if (schemeIndex >= 0) return word.slice(schemeIndex);
    return getSuumoPath(word) === null ? [] : word;
  });
}

/** Finds the first used-condominium listing in pasted or shared text, or says why there is none. */
export function parseListingUrl(text: string): ListingUrlResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { kind: 'tooLong' };
  const urls = findUrls(text);
  if (urls.length === 0) return { kind: 'noUrl' };

  const suumoPaths = urls.flatMap((url) => getSuumoPath(url) ?? []);
  if (suumoPaths.length === 0) return { kind: 'unsupportedHost' };

  const [listingPath] = suumoPaths.flatMap((path) => normalizeListingPath(path) ?? []);
  if (listingPath === undefined) return { kind: 'notUsedCondominium' };
  return { kind: 'listing', listingUrl: LISTING_ORIGIN + listingPath };
}

/** Returns a normalised `https://suumo.jp/` URL. Extracting from that URL returns it unchanged. */
export function extractListingUrl(text: string): string | null {
  const result = parseListingUrl(text);
  return result.kind === 'listing' ? result.listingUrl : null;
}

/** Equal for every URL form of one advertisement. */
export function getListingId(url: string): string | null {
  return LISTING_ID_PATTERN.exec(extractListingUrl(url) ?? '')?.[1] ?? null;
}
