import { parseStructure } from './structure';

it.each([
  ['RC9階建', 'RC'],
  ['ＲＣ・S18階建', 'RC'],
  ['RC(一部S造)11階建', 'RC'],
  ['鉄筋コンクリート造', 'RC'],
  ['SRC13階建一部RC', 'SRC'],
  ['ＳＲＣ、ＲＣ', 'SRC'],
  ['鉄骨鉄筋コンクリート造', 'SRC'],
  ['鉄骨7階建', 'S'],
  ['S造5階建', 'S'],
  ['軽量鉄骨造3階建', 'S'],
  ['薄板軽量型鋼造2階建', 'S'],
  ['木・鉄筋コンクリート2階地下1階建', 'other'],
  ['ブロック造', 'other'],
])('reads the first-named structure of %s as %s', (text, expected) => {
  expect(parseStructure(text)).toBe(expected);
});

it.each(['', '-', '14階建', '不明'])('finds no structure in %j', (text) => {
  expect(parseStructure(text)).toBeNull();
});
