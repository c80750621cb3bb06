import { buildProperty } from '../../../test/factories';
import { calculateMonthlyCost } from './monthlyCost';

const LOAN = { annualRatePercent: 1, termYears: 35, downPaymentPercent: 10 };

function calculateCost(overrides = {}, loan = LOAN) {
  const fees = { mgmtFeeYen: 15_000, repairFundYen: 14_000 };
  return calculateMonthlyCost(buildProperty({ askingPriceYen: 49_800_000, ...fees, ...overrides }), loan);
}

describe('calculateMonthlyCost', () => {
  it('borrows the price minus the down payment', () => {
    expect(calculateCost()).toMatchObject({ principalYen: 44_820_000, loanPaymentYen: 126_520 });
  });

  it('adds the management fee and the repair reserve to the loan payment', () => {
    expect(calculateCost().totalYen).toBe(155_520);
  });

  it('repeats the total at a rate one point higher', () => {
    expect(calculateCost().atHigherRate).toEqual({
      annualRatePercent: 2,
      loanPaymentYen: 148_472,
      knownTotalYen: 177_472,
      totalYen: 177_472,
    });
  });

  it('adds the ground rent of a leasehold', () => {
    expect(calculateCost({ landTenure: 'leasehold', groundRentYen: 8_000 }).totalYen).toBe(163_520);
  });

  it('adds an entered ground rent when the tenure is unknown', () => {
    expect(calculateCost({ landTenure: null, groundRentYen: 8_000 }).totalYen).toBe(163_520);
  });

  it('lists no ground rent for a freehold', () => {
    expect(calculateCost().fees).toEqual([
      { field: 'mgmtFeeYen', amountYen: 15_000 },
      { field: 'repairFundYen', amountYen: 14_000 },
    ]);
  });

  it.each(['mgmtFeeYen', 'repairFundYen'])('is incomplete without %s', (field) => {
    expect(calculateCost({ [field]: null })).toMatchObject({ totalYen: null, missingFields: [field] });
  });

  it('is incomplete for a leasehold without its ground rent', () => {
    expect(calculateCost({ landTenure: 'leasehold' })).toMatchObject({
      totalYen: null,
      missingFields: ['groundRentYen'],
    });
  });

  it('is also incomplete at the higher rate', () => {
    expect(calculateCost({ mgmtFeeYen: null }).atHigherRate.totalYen).toBeNull();
  });

  it('sums the known parts of an incomplete total', () => {
    expect(calculateCost({ mgmtFeeYen: null }).knownTotalYen).toBe(140_520);
  });

  it('treats a fee of 0 as known', () => {
    expect(calculateCost({ mgmtFeeYen: 0 }).totalYen).toBe(140_520);
  });

  it('is only the fees for a cash purchase', () => {
    expect(calculateCost({}, { ...LOAN, downPaymentPercent: 100 }).totalYen).toBe(29_000);
  });
});
