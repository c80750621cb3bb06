import { escapeRegExp } from 'es-toolkit';

/** Splits a normalized town name into numbers with their counter word, and single characters. */
const TOKEN = /\d+(?:丁目|丁|条通|条|線|番町|番丁|ノ町|地割)?|./g;
const NUMBER_AND_COUNTER = /^(\d+)(\D+)$/;
/** After a number, these show that it is a lot, a room or another kind of division. */
const OTHER_COUNTER = String.raw`[\d番号階F条線丁]|地割`;
/** 八街市 and others divide a town into sections named with one kana or ordinal kanji. */
const BASE_AND_SECTION = /^(.+[^ぁ-ヺ])([ぁ-ヺ甲乙丙])$/;
/** Characters that writers add to a name or drop from it: 松島町 and 松島, 寺ノ内 and 寺内. */
const OPTIONAL_CHARACTER = /^[町ノケ]$/;

/** `2丁目` also matches `2丁`, `2-`, `2ノ` and a bare `2`, but not `2番地` or `24`. */
function createTokenSource(token: string): string {
  const [, number, counter] = NUMBER_AND_COUNTER.exec(token) ?? [];
  if (!number || !counter) return /^\d/.test(token) ? String.raw`${token}(?!\d)` : escapeRegExp(token);

  const counterSource = counter.startsWith('丁') ? '丁目?' : counter;
  return String.raw`${number}(?:${counterSource}|-|ノ(?=\d)|(?!${OTHER_COUNTER}))`;
}

function splitTokens(townKey: string): string[] {
  return townKey.match(TOKEN) ?? [];
}

/** Matches the start of a normalized address that spells the town's name in full. */
export function compileExactPattern(townKey: string): RegExp {
  return new RegExp(`^${splitTokens(townKey).map(createTokenSource).join('')}`);
}

/** Also matches with an optional character added or dropped, or with a 小字 before the section. */
export function compileLoosePattern(townKey: string): RegExp {
  const [, base, section] = BASE_AND_SECTION.exec(townKey) ?? [];
  if (base && section) return new RegExp(String.raw`^${escapeRegExp(base)}.{0,10}?${section}(?=\d|$)`);

  const sources = splitTokens(townKey)
    .filter((token, index) => index === 0 || !OPTIONAL_CHARACTER.test(token))
    .map(createTokenSource);
  return new RegExp(`^${sources.join('[ノケ]?町?')}(?:ノ?町)?`);
}
