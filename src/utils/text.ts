/** Folds width and case, so that `ＬＤＫ` matches `ldk` and half-width kana match full-width. */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}
