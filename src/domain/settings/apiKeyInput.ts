/** Folds full-width characters, and removes the spaces and zero-width characters that a paste brings. */
export function normalizeApiKey(text: string): string {
  return text.normalize('NFKC').replace(/[\s\u200B-\u200D]/g, '');
}
