import fc from 'fast-check';
import { extractListingUrl, getListingId, parseListingUrl } from './listingUrl';

const CANONICAL_URL = 'https://suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/';
const QUERY_URL = 'https://suumo.jp/jj/bukken/shosai/JJ010FJ100/?ar=030&bs=011&nc=12345678';

describe('extractListingUrl', () => {
  it.each([
    ['the canonical URL', CANONICAL_URL],
    ["the SUUMO app's share text", `パークサイド木場\n${CANONICAL_URL}\nby SUUMO`],
    ['a URL inside Japanese text', `ここどう？${CANONICAL_URL}。駅近です`],
    ['a URL in parentheses', `(see:${CANONICAL_URL})`],
    ['a tab of the listing', `${CANONICAL_URL}bukkengaiyo/?fmlg=t001#top`],
    ['a cleartext www URL', 'http://www.suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678'],
    ['an upper-case host', 'HTTPS://SUUMO.JP/ms/chuko/tokyo/sc_koto/nc_12345678/'],
    ['a URL without a scheme', 'suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/'],
    ['a listing after another link', `https://other.example/ ${CANONICAL_URL}`],
  ])('normalises %s', (_description, text) => {
    expect(extractListingUrl(text)).toBe(CANONICAL_URL);
  });

  it('keeps the parameters that select a listing and drops tracking parameters', () => {
    expect(extractListingUrl(`${QUERY_URL}&snetid=9&ta=13&sc=13108#map`)).toBe(`${QUERY_URL}&ta=13&sc=13108`);
  });

  it.each([
    'https://suumo.jp/chukomansion/__JJ_JJ010FJ100_arz1030z2bsz1011z2ncz112345678.html',
    'https://smp.suumo.jp/chukomansion/tokyo/sc_108/pj_12345678/',
    'https://suumo.jp/sp/chukomansion/tokyo/sc_108/pj_12345678/',
  ])('rewrites %s to the query form', (url) => {
    expect(extractListingUrl(url)).toBe(QUERY_URL);
  });

  it("accepts Hokkaido's slug, which ends in an underscore", () => {
    const url = 'https://suumo.jp/ms/chuko/hokkaido_/sc_sapporoshichuo/nc_12345678/';
    expect(extractListingUrl(url)).toBe(url);
  });

  it('returns only URLs on the supported host that extract to themselves', () => {
    const fragment = fc.constantFrom(
      CANONICAL_URL,
      QUERY_URL,
      'https://',
      'other.example',
      ...'@/?#&.\\ 1あ',
    );
    const property = fc.property(fc.array(fragment), (fragments) => {
      const url = extractListingUrl(fragments.join(''));
      fc.pre(url !== null);
      expect(url).toMatch(/^https:\/\/suumo\.jp\/[\w/?=&]+$/);
      expect(extractListingUrl(url)).toBe(url);
    });
    fc.assert(property, { seed: 20260815 });
  });
});

describe('parseListingUrl', () => {
  it.each([
    'https://other.example/ms/chuko/tokyo/sc_koto/nc_12345678/',
    'https://suumo.jp.other.example/ms/chuko/tokyo/sc_koto/nc_12345678/',
    'https://suumo.jp@other.example/ms/chuko/tokyo/sc_koto/nc_12345678/',
    'https://other.example/@suumo.jp/ms/chuko/tokyo/sc_koto/nc_12345678/',
    `https://other.example/?next=${CANONICAL_URL}`,
  ])('reports an unsupported host for %s', (url) => {
    expect(parseListingUrl(url)).toEqual({ kind: 'unsupportedHost' });
  });

  it.each([
    ['the home page', 'https://suumo.jp'],
    ['a rental', 'https://suumo.jp/chintai/jnc_000012345678/'],
    ['a new build', 'https://suumo.jp/ms/shinchiku/tokyo/sc_koto/nc_12345678/'],
    ['a house', 'https://suumo.jp/jj/bukken/shosai/JJ010FJ100/?ar=030&bs=021&nc=12345678'],
    ['a result list', 'https://suumo.jp/ms/chuko/tokyo/sc_koto/'],
    ['a query without a listing id', 'https://suumo.jp/jj/bukken/shosai/JJ010FJ100/?ar=030&bs=011'],
  ])('reports that %s is not a used condominium', (_description, url) => {
    expect(parseListingUrl(url)).toEqual({ kind: 'notUsedCondominium' });
  });

  it('reports text without a URL', () => {
    expect(parseListingUrl('パークサイド木場 3LDK')).toEqual({ kind: 'noUrl' });
  });

  it('refuses text above the length limit', () => {
    expect(parseListingUrl(CANONICAL_URL.padEnd(10_001))).toEqual({ kind: 'tooLong' });
  });
});

describe('getListingId', () => {
  it.each([CANONICAL_URL, QUERY_URL])('reads the id of %s', (url) => {
    expect(getListingId(url)).toBe('12345678');
  });

  it('finds no id on another host', () => {
    expect(getListingId('https://other.example/nc_12345678/')).toBeNull();
  });
});
