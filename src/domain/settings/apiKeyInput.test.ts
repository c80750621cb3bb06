import { normalizeApiKey } from './apiKeyInput';

it.each([
  ['surrounding whitespace', '\u3000 0123abCD\r\n'],
  ['a line break inside', '0123\nabCD'],
  ['a zero-width space', '0123\u200BabCD'],
  ['full-width characters', '０１２３ａｂＣＤ'],
])('normalizes a key with %s', (_variant, text) => {
  expect(normalizeApiKey(text)).toBe('0123abCD');
});
