import type { Cell, Direction } from '../../types/comparison.types';

const MIN_KNOWN_COUNT = 2;

function lacksInputOfAnother({ missingInputs = [] }: Cell, cells: Cell[]): boolean {
  return missingInputs.some((input) => cells.some((other) => !other.missingInputs?.includes(input)));
}

/** The cells to highlight: none unless a value is better than another on the same inputs. */
export function findBestCells(cells: Cell[], direction: Direction): Cell[] {
  const knownValues = cells.map(({ value }) => value).filter((value) => typeof value === 'number');
  if (knownValues.length < MIN_KNOWN_COUNT) return [];

  const bestValue = direction === 'lower' ? Math.min(...knownValues) : Math.max(...knownValues);
  const bestText = cells.find(({ value }) => value === bestValue)?.text;
  const bestCells = cells.filter(({ text }) => text === bestText);
  if (bestCells.length === knownValues.length) return [];
  if (bestCells.some((cell) => cell.isProvisional || lacksInputOfAnother(cell, cells))) return [];
  return bestCells;
}
