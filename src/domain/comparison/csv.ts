import dayjs from 'dayjs';
import Papa from 'papaparse';
import type { ComparisonContext, ComparisonRow } from '../../types/comparison.types';
import type { SharedFile } from '../../types/device.types';
import type { Assessment } from '../../types/score.types';
import { listRemarks } from './cells';
import { buildComparison } from './comparison';
import { listFooterLines } from './footer';

type CsvRecord = (string | number)[];

/** Without it, Japanese Excel decodes the file as Shift JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** Wider than papaparse's own pattern: Japanese Excel also starts a formula at a full-width sign. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－−＠]|^[\t\r\n]/;

/** Remarks get a record of their own, so that the values stay numbers. */
function createRecords({ id, cells }: ComparisonRow, { t }: ComparisonContext): CsvRecord[] {
  const label = t(`compare.rows.${id}.label`);
  // An unknown value is a word, because a spreadsheet calculates with an empty cell as 0.
  const values = [label, t(`compare.rows.${id}.unit`), ...cells.map((cell) => cell.value ?? cell.text)];
  const remarks = cells.map((cell) => listRemarks(cell).join(t('compare.listSeparator')));
  if (remarks.every((remark) => remark === '')) return [values];
  return [values, [t('compare.csv.remarks', { label }), '', ...remarks]];
}

export function createComparisonCsv(assessments: Assessment[], context: ComparisonContext): SharedFile {
  const { t, now } = context;
  const properties = assessments.map(({ property }) => property);
  const rows = buildComparison(assessments, context).flatMap((section) => section.rows);
  const records: CsvRecord[] = [
    [t('compare.csv.item'), t('compare.csv.unit'), ...properties.map(({ name }) => name)],
    ...rows.flatMap((row) => createRecords(row, context)),
    [t('compare.csv.address'), '', ...properties.map(({ address }) => address)],
    [t('compare.csv.listing'), '', ...properties.map(({ listingUrl }) => listingUrl ?? '')],
    [''],
    ...listFooterLines(assessments, context).map((line) => [line]),
  ];
  const csv = Papa.unparse(records, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN });
  return {
    fileName: `sumikurabe-comparison-${dayjs(now).format('YYYY-MM-DD')}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${csv}${LINE_END}`,
  };
}
