import { getTableLayout } from './tableLayout';

describe('getTableLayout', () => {
  it.each([
    [320, 2, 88],
    [320, 3, null],
    [390, 3, 88],
    [390, 4, null],
  ])('at width %d with %d columns gives a label width of %s', (windowWidth, columnCount, expected) => {
    expect(getTableLayout(windowWidth, 1, columnCount).labelWidth).toBe(expected);
  });

  it('moves the labels above the rows when the text is enlarged', () => {
    expect(getTableLayout(390, 1.3, 3).labelWidth).toBeNull();
  });
});
