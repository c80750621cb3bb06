import { loanFormSchema } from './loanForm';

const VALID_VALUES = { annualRatePercent: '1.5', termYears: '35', downPaymentPercent: '10' };

it.each([
  ['annualRatePercent', '０．７７５％', 0.775],
  ['annualRatePercent', '1,5', 1.5],
  ['annualRatePercent', '0', 0],
  ['annualRatePercent', '15', 15],
  ['termYears', '５０年', 50],
  ['termYears', '1', 1],
  ['downPaymentPercent', '0', 0],
  ['downPaymentPercent', '100 %', 100],
])('reads %s "%s" as %d', (field, text, expected) => {
  expect(loanFormSchema.parse({ ...VALID_VALUES, [field]: text })[field]).toBe(expected);
});

it.each([
  ['annualRatePercent', ''],
  ['annualRatePercent', '-0.1'],
  ['annualRatePercent', '15.01'],
  ['termYears', '0'],
  ['termYears', '51'],
  ['termYears', '35.5'],
  ['downPaymentPercent', '101'],
  ['downPaymentPercent', '500万'],
])('rejects %s "%s"', (field, text) => {
  const { error } = loanFormSchema.safeParse({ ...VALID_VALUES, [field]: text });

  expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
});
