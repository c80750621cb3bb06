import { buildProperty, buildSale } from '../../../test/factories';
import { sortSales } from './sortSales';

const SALES = [
  buildSale({ district: 'A', priceYen: 45_000_000, areaM2: 50, builtYear: 2000, quarter: '2026Q1' }),
  buildSale({ district: 'B', priceYen: 70_000_000, areaM2: 70, builtYear: 2005, quarter: '2024Q4' }),
  buildSale({ district: 'C', priceYen: 60_000_000, areaM2: 80, builtYear: 2010, quarter: '2025Q2' }),
];

it.each([
  ['closest', 'BCA'],
  ['latest', 'ACB'],
  ['lowestUnitPrice', 'CAB'],
  ['highestUnitPrice', 'BAC'],
  ['lowestPrice', 'ACB'],
  ['highestPrice', 'BCA'],
  ['largest', 'CBA'],
  ['newestBuilding', 'CBA'],
])('sorts by %s', (sort, expectedOrder) => {
  const districts = sortSales(SALES, sort, buildProperty()).map((sale) => sale.district);
  expect(districts.join('')).toBe(expectedOrder);
});

it('breaks ties by similarity', () => {
  const sales = [buildSale({ district: '豊洲' }), buildSale({ district: '木場' })];
  expect(sortSales(sales, 'latest', buildProperty())[0].district).toBe('木場');
});
