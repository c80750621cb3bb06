import type { ComparisonContext, ComparisonRow, ComparisonSection } from '../../types/comparison.types';
import type { Note } from '../../types/property.types';
import type { Assessment } from '../../types/score.types';
import { describeCell, listRemarks } from './cells';
import { buildComparison } from './comparison';
import { listEvidenceLines } from './evidence';
import { listFooterLines } from './footer';

/** By property id. A property without an entry is shared without notes. */
export type SharedNotes = Record<string, Note[]>;

// Plain characters, because chat apps render no markup and use proportional fonts.
const HEADING_MARK = '■';
const BULLET = '・';
const INDENT = '\u3000';
const BEST_MARK = '✓';

function joinParagraphs(paragraphs: string[][]): string {
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** "[A]", "[B]" and so on. The brackets keep a letter apart from a value such as "B1F". */
function getColumnTag(columnIndex: number): string {
  return `[${String.fromCharCode('A'.charCodeAt(0) + columnIndex)}]`;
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

function listPropertyRowLines(
  row: ComparisonRow,
  assessment: Assessment,
  context: ComparisonContext,
): string[] {
  const label = context.t(`compare.rows.${row.id}.label`);
  return [
    ...row.cells.map((cell) => context.t('share.line', { label, value: describeCell(cell, context) })),
    ...listEvidenceLines(row.id, assessment, context).map((line) => `${BULLET}${line}`),
  ];
}

/** Short values share a line. Values with remarks get one each, or a chat bubble would wrap mid-value. */
function listComparisonRowLines({ id, cells }: ComparisonRow, context: ComparisonContext): string[] {
  const { t } = context;
  const hasRemarks = cells.some((cell) => listRemarks(cell).length > 0);
  const values = cells.map((cell, index) => {
    const value = `${getColumnTag(index)} ${hasRemarks ? describeCell(cell, context) : cell.text}`;
    return cell.isBest ? `${value} ${BEST_MARK}` : value;
  });
  const valueLines = hasRemarks ? values : [values.join(t('share.valueSeparator'))];
  return [t(`compare.rows.${id}.label`), ...valueLines.map((line) => `${INDENT}${line}`)];
}

export function createPropertySummary(
  assessment: Assessment,
  notes: SharedNotes,
  context: ComparisonContext,
): string {
  const listRowLines = (row: ComparisonRow): string[] => listPropertyRowLines(row, assessment, context);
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
  const listRowLines = (row: ComparisonRow): string[] => listComparisonRowLines(row, context);
  return joinParagraphs([
    [
      t('share.comparisonTitle', { propertyCount: assessments.length }),
      t('share.bestLegend', { mark: BEST_MARK }),
    ],
    ...assessments.map((assessment, index) => listIdentityLines(assessment, `${getColumnTag(index)} `)),
    ...buildComparison(assessments, context).map((section) =>
      listSectionLines(section, listRowLines, context),
    ),
    ...assessments.map(({ property }, index) =>
      listNoteLines(
        t('share.propertyNotes', { columnTag: getColumnTag(index) }),
        notes[property.id],
        context,
      ),
    ),
    listFooterLines(assessments, context),
  ]);
}
