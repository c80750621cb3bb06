import { buildSale } from '../../../test/factories';
import { getSalesYears, getWindowQuarters, mergeSalesData } from './salesWindow';

describe('getSalesYears', () => {
  it('ends with the previous year until June', () => {
    expect(getSalesYears(new Date(2026, 5, 30))).toEqual([2023, 2024, 2025]);
  });

  it('ends with the current year from July', () => {
    expect(getSalesYears(new Date(2026, 6, 1))).toEqual([2024, 2025, 2026]);
  });
});

describe('mergeSalesData', () => {
  const earlierYear = { latestQuarter: '2024Q4', sales: [buildSale({ quarter: '2024Q4' })] };
  const laterYear = { latestQuarter: '2025Q4', sales: [buildSale({ quarter: '2025Q2' })] };
  const unpublishedYear = { latestQuarter: null, sales: [] };

  it('keeps the sales of every year', () => {
    expect(mergeSalesData([earlierYear, laterYear]).sales).toHaveLength(2);
  });

  it('takes the latest published quarter', () => {
    expect(mergeSalesData([laterYear, earlierYear, unpublishedYear]).latestQuarter).toBe('2025Q4');
  });

  it('has no latest quarter when no year is published', () => {
    expect(mergeSalesData([unpublishedYear]).latestQuarter).toBeNull();
  });
});

it('lists the eight quarters that end with the latest one', () => {
  expect(getWindowQuarters('2026Q1').join(' ')).toBe(
    '2024Q2 2024Q3 2024Q4 2025Q1 2025Q2 2025Q3 2025Q4 2026Q1',
  );
});
