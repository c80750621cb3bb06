import { kanji2number } from '@geolonia/japanese-numeral';
import { memoize } from 'es-toolkit';
import { foldCharacterVariants } from './characterVariants';

/** Variation selectors and zero-width characters. The last alternative is U+E0100–U+E01EF in UTF-16. */
const INVISIBLE_CHARACTER = /[\ufe00-\ufe0f]|[\u200b-\u200d]|\udb40[\udd00-\uddef]/g;
const OPTIONAL_TEXT = /(?:[\s,、"'「」]|大字|字)+/g;
const NUMERAL = /[\d〇一二三四五六七八九十]/;
/** 1 to 99, or one digit. No town name needs a larger number. */
const KANJI_NUMBER = /[二三四五六七八九]?十[一二三四五六七八九]?|[〇一二三四五六七八九]/g;
const NUMERAL_SCRIPT_CHANGE = /\d(?=[一二三四五六七八九十])|[一二三四五六七八九十](?=\d)/g;

/** 助七一丁目 is chome 1 of 助七, not chome 71. */
const NAME_NUMERAL_BEFORE_CHOME = /[一二三四五六七八九](?=[一二三四五六七八九]丁目)/g;

const convertKanjiNumber = memoize((kanjiNumber: string) => String(kanji2number(kanjiNumber)));

/** After a numeral, a space ends the number (`木場3 101`) and 字 is a counter (`田上本町一字`). */
function removeOptionalText(text: string): string {
  return text.replace(OPTIONAL_TEXT, (match, index: number) => {
    if (!NUMERAL.test(text.charAt(index - 1))) return '';
    if (match === '字') return match;
    return /[丁条-]|^$/.test(text.charAt(index + match.length)) ? '' : '-';
  });
}

/**
 * Reduces the spellings of a name or an address to one comparison key: `大字霞ヶ関 二丁目` becomes `霞ケ関2丁目`.
 * The table and the input both pass through it. The result is not for display.
 */
export function normalizeAddress(text: string): string {
  const visibleText = text.normalize('NFKC').replace(INVISIBLE_CHARACTER, '');
  return removeOptionalText(foldCharacterVariants(visibleText.replace(/ニ(?=丁目)/g, '二')))
    .replace(NUMERAL_SCRIPT_CHANGE, '$&-')
    .replace(NAME_NUMERAL_BEFORE_CHOME, '$&-')
    .replace(KANJI_NUMBER, (kanjiNumber) => convertKanjiNumber(kanjiNumber))
    .replace(/(\d)町目/g, '$1丁目');
}
