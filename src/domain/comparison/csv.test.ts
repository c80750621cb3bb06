import Papa from 'papaparse';
import { buildAssessments, buildComparisonContext } from '../../../test/comparisonFactories';
import { createComparisonCsv } from './csv';

function exportColumns(columns, contextOverrides = {}) {
  return createComparisonCsv(buildAssessments(columns), buildComparisonContext(contextOverrides));
}

function exportLines(columns, contextOverrides = {}) {
  return exportColumns(columns, contextOverrides).text.split('\r\n');
}

function readRecord(label, columns) {
  return Papa.parse(exportColumns(columns).text).data.find(([firstField]) => firstField === label);
}

describe('createComparisonCsv', () => {
  it('names the file by date', () => {
    expect(exportColumns([{}, {}])).toMatchObject({
      fileName: 'sumikurabe-comparison-2026-08-15.csv',
      mimeType: 'text/csv',
    });
  });

  it('starts with a byte order mark and the property names', () => {
    const [header] = exportLines([{ name: '木場' }, { name: '豊洲' }], { language: 'ja' });
    expect(header).toBe('\uFEFF項目,単位,木場,豊洲');
  });

  it('ends every line with CRLF', () => {
    expect(exportColumns([{}, {}]).text).toMatch(/^([^\r\n]*\r\n)+$/);
  });

  it('writes prices as plain numbers of yen in Japanese too', () => {
    expect(exportLines([{}, { askingPriceYen: 120_000_000 }], { language: 'ja' })).toContain(
      '販売価格,円,50400000,120000000',
    );
  });

  it('writes a negative number without an escape', () => {
    expect(exportLines([{}, { askingPriceYen: 61_600_000 }])).toContain('Against the median sale,%,-10,10');
  });

  it('writes an unknown value as a word, not as an empty field', () => {
    expect(exportLines([{ mgmtFeeYen: null }, {}])).toContain('Management fee,yen a month,Unknown,15000');
  });

  it('marks a partial score in a record of its own', () => {
    const columns = [{ publicData: { hazardLevels: { tsunami: null } } }, {}];
    expect(exportLines(columns)).toContain('Disaster score (remarks),,partial,');
  });

  it('round-trips a name with a comma, a quote and a line break', () => {
    expect(readRecord('Item', [{ name: 'A, "B"\nC' }])).toEqual(['Item', 'Unit', 'A, "B"\nC']);
  });

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '＝1+1',
    '＋1',
    '－1',
    '＠A1',
    '\t1',
    ' =1',
    '\u3000＝1',
    '=1\n2',
  ])('keeps the name %j from becoming a formula', (name) => {
    expect(readRecord('Item', [{ name }])).toEqual(['Item', 'Unit', `'${name}`]);
  });

  it.each([
    ['layout', 'Layout'],
    ['address', 'Address'],
    ['station', 'Walk to the station (remarks)'],
  ])('keeps the %s from becoming a formula', (field, label) => {
    expect(readRecord(label, [{ [field]: '=1+1' }])).toEqual([label, '', "'=1+1"]);
  });

  it('includes the disclaimer', () => {
    expect(exportLines([{}, {}])).toContain(
      'Scores and fetched data are for reference only and are not advice on property transactions.',
    );
  });

  it('includes the credit', () => {
    expect(exportLines([{}, {}])).toContain(
      '出典：国土交通省\u3000不動産情報ライブラリ（https://www.reinfolib.mlit.go.jp/）',
    );
  });
});
