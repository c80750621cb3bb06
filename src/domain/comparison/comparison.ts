import { isEqual } from 'es-toolkit';
import type {
  ComparisonContext,
  ComparisonRow,
  ComparisonSection,
  RowDefinition,
  RowGroup,
} from '../../types/comparison.types';
import type { Assessment } from '../../types/score.types';
import { AREA_ROWS } from './areaRows';
import { findBestCells } from './bestValues';
import { listRemarks } from './cells';
import { COST_ROWS, PRICE_ROWS } from './priceRows';
import { OVERALL_ROW, SCORE_ROWS } from './scoreRows';
import { CHECK_ROWS, UNIT_ROWS } from './unitRows';

/** The one definition behind the table, the CSV and the shared text. */
const SECTION_DEFINITIONS: { group: RowGroup; rows: RowDefinition[] }[] = [
  { group: 'overall', rows: [OVERALL_ROW] },
  { group: 'price', rows: PRICE_ROWS },
  { group: 'costs', rows: COST_ROWS },
  { group: 'unit', rows: UNIT_ROWS },
  { group: 'area', rows: AREA_ROWS },
  { group: 'scores', rows: SCORE_ROWS },
  { group: 'checks', rows: CHECK_ROWS },
];

function buildRow(
  { id, direction, createCell }: RowDefinition,
  assessments: Assessment[],
  context: ComparisonContext,
): ComparisonRow {
  const cells = assessments.map((assessment) => createCell(assessment, context));
  const bestCells = direction === undefined ? [] : findBestCells(cells, direction);
  return { id, cells: cells.map((cell) => ({ ...cell, isBest: bestCells.includes(cell) })) };
}

export function buildComparison(assessments: Assessment[], context: ComparisonContext): ComparisonSection[] {
  return SECTION_DEFINITIONS.map(({ group, rows }) => ({
    group,
    rows: rows
      .filter(({ appliesTo }) => appliesTo === undefined || assessments.some(appliesTo))
      .map((row) => buildRow(row, assessments, context)),
  }));
}

function hasDifference({ cells }: ComparisonRow): boolean {
  const [firstContent, ...otherContents] = cells.map((cell) => [cell.text, ...listRemarks(cell)]);
  return otherContents.some((content) => !isEqual(content, firstContent));
}

/** Drops the rows that read the same in every column, and the sections that this empties. */
export function keepDifferences(sections: ComparisonSection[]): ComparisonSection[] {
  return sections
    .map(({ group, rows }) => ({ group, rows: rows.filter(hasDifference) }))
    .filter(({ rows }) => rows.length > 0);
}
