import type { Structure } from '../../types/property.types';
import { normalizeForSearch } from '../../utils/text';

/** SRC comes first, because its spellings start with those of S. */
const STRUCTURE_PATTERNS: [Structure, RegExp][] = [
  ['SRC', /^(?:src|鉄骨鉄筋)/],
  ['RC', /^(?:w?rc|(?:壁式)?鉄筋)/],
  ['S', /^(?:s(?![a-z])|(?:軽量|重量)?鉄骨|薄板軽量[型形]鋼)/],
  ['other', /^(?:木|(?:コンクリート)?ブロック|プレキャスト|その他|h?pc|alc|cft|cb)/],
];

/** Reads the first-named structure of a text such as `SRC13階建一部RC` or `ＲＣ、鉄骨造`. */
export function parseStructure(text: string): Structure | null {
  const normalizedText = normalizeForSearch(text);
  const entry = STRUCTURE_PATTERNS.find(([, pattern]) => pattern.test(normalizedText));
  return entry?.[0] ?? null;
}
