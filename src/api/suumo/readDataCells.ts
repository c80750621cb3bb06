import { Parser } from 'htmlparser2';
import { MAX_LISTING_CELL_LENGTH, MAX_LISTING_NESTING_DEPTH } from '../../config/limits';

/** Cell text by label. The lines of a cell are trimmed and joined with `\n`. */
export type DataCells = Map<string, string>;

const DATA_TABLE_START_PATTERN = /<table\s[^<>]*summary=["']?表/gi;
const TABLE_END_PATTERN = /<\/table/gi;
const LINK_CAPTION_PATTERN = /\[[\s□■]*(?:支払シミュレーション|周辺環境|乗り換え案内)\s*\]/g;
const NON_BLANK_LINE_PATTERN = /\S[^\n]*/g;
const LINE_BREAK_TAGS = new Set(['br', 'div', 'p', 'ul', 'li']);
const HIDDEN_TEXT_TAGS = new Set(['script', 'style']);

function findIndexFrom(pattern: RegExp, html: string, startIndex: number): number {
  pattern.lastIndex = startIndex;
  return pattern.exec(html)?.index ?? -1;
}

/** Only the data tables, a small part of a page, are tokenised. An unclosed one is omitted. */
function sliceDataTables(html: string): string[] {
  const tables: string[] = [];
  let startIndex = findIndexFrom(DATA_TABLE_START_PATTERN, html, 0);
  while (startIndex >= 0) {
    const endIndex = findIndexFrom(TABLE_END_PATTERN, html, startIndex);
    if (endIndex < 0) break;
    tables.push(`${html.slice(startIndex, endIndex)}</table>`);
    startIndex = findIndexFrom(DATA_TABLE_START_PATTERN, html, endIndex);
  }
  return tables;
}

/** NFKC makes one label of `完成時期（築年月）` and `完成時期(築年月)`. */
function cleanLabel(text: string): string {
  return text.replace(/\s+|ヒント/g, '').normalize('NFKC');
}

/** `-` is SUUMO's "not stated". */
function cleanValue(text: string): string {
  const lines = text.replace(LINK_CAPTION_PATTERN, '').match(NON_BLANK_LINE_PATTERN) ?? [];
  const value = lines.map((line) => line.trimEnd()).join('\n');
  return value === '-' ? '' : value.slice(0, MAX_LISTING_CELL_LENGTH);
}

/**
 * Pairs each `th` of the data tables with the `td` directly after it. The first stated value of a
 * repeated label wins. Returns `null` when elements nest deeper than `MAX_LISTING_NESTING_DEPTH`.
 */
export function readDataCells(html: string): DataCells | null {
  const cells: DataCells = new Map();
  let label: string | null = null;
  let text = '';
  let depth = 0;
  let isTextHidden = false;

  function closeCell(): void {
    if (label !== null && !cells.has(label)) {
      const value = cleanValue(text);
      if (value !== '') cells.set(label, value);
    }
    label = null;
  }

  const parser = new Parser({
    onopentagname(tagName) {
      depth += 1;
      // The time that htmlparser2 takes per tag grows with the depth.
      if (depth > MAX_LISTING_NESTING_DEPTH) parser.pause();
      isTextHidden = HIDDEN_TEXT_TAGS.has(tagName);
      if (tagName === 'th' || tagName === 'td') text = '';
      else if (LINE_BREAK_TAGS.has(tagName)) text += '\n';
    },
    ontext(chunk) {
      if (!isTextHidden) text += chunk;
    },
    onclosetag(tagName) {
      if (depth > MAX_LISTING_NESTING_DEPTH) return;
      depth -= 1;
      isTextHidden = false;
      if (tagName === 'th') label = cleanLabel(text);
      else if (tagName === 'td') closeCell();
      else if (tagName === 'tr') label = null;
      else if (LINE_BREAK_TAGS.has(tagName)) text += '\n';
      // Text that a `th` or `td` has consumed is not cleaned again by an enclosing one.
      if (tagName === 'th' || tagName === 'td') text = '';
    },
  });
  parser.end(sliceDataTables(html).join(''));

  return depth > MAX_LISTING_NESTING_DEPTH ? null : cells;
}
