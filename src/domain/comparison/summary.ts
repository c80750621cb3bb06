import type { ComparisonContext, ComparisonRow, ComparisonSection } from '../../types/comparison.types';
import type { Note } from '../../types/property.types';
import type { Assessment } from '../../types/score.types';
import { describeCell } from './cells';
import { buildComparison } from './comparison';
import { listEvidenceLines } from './evidence';
import { listFooterLines } from './footer';

/** By property id. A property without an entry is shared without notes. */
export type SharedNotes = Record<string, Note[]>;

// Plain characters, because chat apps render no markup and use proportional fonts.
const HEADING_MARK = '■';
const BULLET = '・';
const BEST_MARK = '✓';

function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function getColumnLetter(columnIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + columnIndex);
}

function listIdentityLines({ property }: Assessment, prefix = ''): string[] {
  return [`${prefix}${property.name}`, property.address, property.listingUrl ?? ''].filter(
    (line) => line !== '',
  );
}

function listNoteLines(heading: string, notes: Note[] = [], { formatter }: ComparisonContext): string[] {
  if (notes.length === 0) return [];
  const lines = notes.map(({ createdAt, text }) => `${BULLET}${formatter.formatDate(createdAt)} ${text}`);
  return [`${HEADING_MARK} ${heading}`, ...lines];
}

function listSectionLines(
  { group, rows }: ComparisonSection,
  listRowLines: (row: ComparisonRow) => string[],
  { t }: ComparisonContext,
): string[] {
  const heading = group === 'overall' ? [] : [`${HEADING_MARK} ${t(`compare.groups.${group}`)}`];
  return [...heading, ...rows.flatMap(listRowLines)];
}

function formatRowLine(row: ComparisonRow, values: string[], { t }: ComparisonContext): string {
  return t('share.line', {
    label: t(`compare.rows.${row.id}.label`),
    value: values.join(t('share.valueSeparator')),
  });
}

export function createPropertySummary(
  assessment: Assessment,
  notes: SharedNotes,
  context: ComparisonContext,
): string {
  const listRowLines = (row: ComparisonRow): string[] => [
    formatRowLine(
      row,
      row.cells.map((cell) => describeCell(cell, context)),
      context,
    ),
    ...listEvidenceLines(row.id, assessment, context).map((line) => `${BULLET}${line}`),
  ];
  return joinParagraphs([
    listIdentityLines(assessment),
    ...buildComparison([assessment], context).map((section) =>
      listSectionLines(section, listRowLines, context),
    ),
    listNoteLines(context.t('share.notes'), notes[assessment.property.id], context),
    listFooterLines([assessment], context),
  ]);
}

export function createComparisonSummary(
  assessments: Assessment[],
  notes: SharedNotes,
  context: ComparisonContext,
): string {
  const { t } = context;
  const listRowLines = (row: ComparisonRow): string[] => {
    const values = row.cells.map(
      (cell, index) =>
        `[${getColumnLetter(index)}] ${describeCell(cell, context)}${cell.isBest ? ` ${BEST_MARK}` : ''}`,
    );
    return [formatRowLine(row, values, context)];
  };
  return joinParagraphs([
    [
      t('share.comparisonTitle', { propertyCount: assessments.length }),
      t('share.bestLegend', { mark: BEST_MARK }),
    ],
    ...assessments.map((assessment, index) => listIdentityLines(assessment, `[${getColumnLetter(index)}] `)),
    ...buildComparison(assessments, context).map((section) =>
      listSectionLines(section, listRowLines, context),
    ),
    ...assessments.map(({ property }, index) =>
      listNoteLines(
        t('share.propertyNotes', { letter: getColumnLetter(index) }),
        notes[property.id],
        context,
      ),
    ),
    listFooterLines(assessments, context),
  ]);
}
