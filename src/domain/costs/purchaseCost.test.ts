import { EXAMPLE_LOAN_PROFILE } from './loan';
import { calculateBrokerageCapYen, calculateCashNeeded } from './purchaseCost';

describe('calculateBrokerageCapYen', () => {
  it.each([
    [49_800_000, 1_709_400],
    [8_010_000, 330_330],
    [8_000_000, 330_000],
    [1_000_000, 330_000],
  ])('caps the fee on ¥%d at ¥%d', (priceYen, expected) => {
    expect(calculateBrokerageCapYen(priceYen)).toBe(expected);
  });
});

describe('calculateCashNeeded', () => {
  it('estimates purchase costs at 8% within a range of 6–10%', () => {
    expect(calculateCashNeeded({ askingPriceYen: 49_800_000 }, EXAMPLE_LOAN_PROFILE).purchaseCosts).toEqual({
      typicalYen: 3_984_000,
      lowYen: 2_988_000,
      highYen: 4_980_000,
    });
  });

  it('adds the down payment to the purchase costs', () => {
    expect(calculateCashNeeded({ askingPriceYen: 49_800_000 }, EXAMPLE_LOAN_PROFILE).total).toEqual({
      typicalYen: 8_964_000,
      lowYen: 7_968_000,
      highYen: 9_960_000,
    });
  });

  it('never estimates purchase costs below the brokerage cap', () => {
    expect(calculateCashNeeded({ askingPriceYen: 4_000_000 }, EXAMPLE_LOAN_PROFILE).purchaseCosts).toEqual({
      typicalYen: 330_000,
      lowYen: 330_000,
      highYen: 400_000,
    });
  });
});
