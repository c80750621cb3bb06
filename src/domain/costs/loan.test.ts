import { calculateDownPaymentYen, calculateLoanPaymentYen, EXAMPLE_LOAN_PROFILE } from './loan';

describe('calculateLoanPaymentYen', () => {
  it.each([
    [30_000_000, 1, 84_686],
    [30_000_000, 2.26, 103_428],
    [44_820_000, 1, 126_520],
    [44_820_000, 2, 148_472],
    [42_000_000, 0, 100_000],
  ])('repays ¥%d at %d percent over 35 years with ¥%d a month', (principalYen, ratePercent, expected) => {
    expect(calculateLoanPaymentYen(principalYen, ratePercent, 35)).toBe(expected);
  });

  it('is 0 without a principal', () => {
    expect(calculateLoanPaymentYen(0, 1.5, 35)).toBe(0);
  });

  it('treats a rate below floating-point precision as 0', () => {
    expect(calculateLoanPaymentYen(42_000_000, 1e-15, 35)).toBe(100_000);
  });
});

describe('calculateDownPaymentYen', () => {
  it('is 10% of the price in the example profile', () => {
    expect(calculateDownPaymentYen(49_800_000, EXAMPLE_LOAN_PROFILE)).toBe(4_980_000);
  });
});
