import { escapeRegExp } from 'es-toolkit';

/** Splits a normalized town name into numbers with their counter word, and single characters. */
const TOKEN = /\d+(?:丁目|丁|条通|条|線|番町|番丁|ノ町|ノ通り|地割)?|./g;
const NUMBER_AND_COUNTER = /^(\d+)(\D*)$/;
const COUNTER_SPELLINGS: Record<string, string> = {
  丁目: '丁目?',
  丁: '丁目?',
  条通: '条通?',
  番町: '番[町丁]',
  番丁: '番[町丁]',
  ノ通り: 'ノ?通り?',
};
/** Inside a name, a number without its counter may be followed by the rest of the name: 北3西1. */
const INNER_NUMBER_END = String.raw`(?!\d)`;
/** At the end of a name, a following word makes the number something else: 2番地, 3階, 一ノ山. */
const FINAL_NUMBER_END = String.raw`(?![\dFノ\u3041-\u3096\u4e00-\u9fff])`;
/** 八街市 and others divide a town into sections named with one kana or ordinal kanji. */
const BASE_AND_SECTION = /^(.+[^ぁ-ヺ])([ぁ-ヺ甲乙丙])$/;
/** Characters that writers add to a name or drop from it: 松島町 and 松島, 寺ノ内 and 寺内. */
const OPTIONAL_CHARACTER = /^[町区ノケ]$/;

/** `2丁目` also matches `2丁`, `2-`, `2ノ1` and a bare `2`, but not `2番地` or `24`. */
function createTokenSource(token: string, index: number, tokens: string[]): string {
  const [, number, counter] = NUMBER_AND_COUNTER.exec(token) ?? [];
  if (!number) return escapeRegExp(token);
  if (!counter) return number + INNER_NUMBER_END;

  const numberEnd = index === tokens.length - 1 ? FINAL_NUMBER_END : INNER_NUMBER_END;
  return String.raw`${number}(?:${COUNTER_SPELLINGS[counter] ?? counter}|-|ノ(?=\d)|${numberEnd})`;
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
  return new RegExp(`^${sources.join('[ノケ]?[町区]?')}(?:ノ?町)?`);
}
