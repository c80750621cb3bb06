import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { buildProperty } from '../factories';
import { enterText, pressButton, renderDetail, renderSettings, settleApp } from '../support/renderApp';
import { loadSettings } from '../support/storedRecords';

const SLOW_WRITE_MS = 2_000;

describe('loan', () => {
  async function openLoan() {
    const result = await renderSettings();
    await pressButton(/^Loan/);
    return result;
  }

  it('is labelled as an example until the user saves one', async () => {
    await renderSettings();

    expect(screen.getByText('Example: 35 years · 1.5% · 10% down')).toBeOnTheScreen();
  });

  it('previews the payment while the user types', async () => {
    await openLoan();

    await enterText('Interest rate', '１');
    await enterText('Down payment', '40');

    expect(screen.getByText('¥84,686')).toBeOnTheScreen();
  });

  it('shows the saved terms in Settings', async () => {
    await openLoan();

    await enterText('Term', '30年');
    await pressButton('Save');

    expect(screen.getByText('30 years · 1.5% · 10% down')).toBeOnTheScreen();
  });

  it('blocks Save for a rate above 15%', async () => {
    const { services } = await openLoan();

    await enterText('Interest rate', '16');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Rate must be 0–15%' })).toBeOnTheScreen();
    expect(await loadSettings(services)).toBeNull();
  });

  it('closes no other screen when the user leaves during the save', async () => {
    const { services } = await renderDetail();
    await pressButton(/^Monthly cost/);
    await pressButton(/^Enter your own loan/);
    jest.spyOn(services.propertyStore, 'saveRecords').mockImplementation(() => delay(SLOW_WRITE_MS));
    await pressButton('Save');
    await pressButton('Back');
    await settleApp(SLOW_WRITE_MS);
    expect(screen.getByRole('heading', { name: 'Monthly cost' })).toBeOnTheScreen();
  });

  it('asks before discarding changed terms', async () => {
    await openLoan();

    await enterText('Term', '30');
    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('monthly cost', () => {
  const loan = { annualRatePercent: 1, termYears: 35, downPaymentPercent: 10 };

  async function openMonthlyCost(overrides = {}) {
    await renderDetail({
      properties: [buildProperty({ askingPriceYen: 49_800_000, ...overrides })],
      settings: { loan },
    });
    await pressButton(/^Monthly cost/);
  }

  it('is the loan payment plus the fees on Detail', async () => {
    await renderDetail({ properties: [buildProperty({ askingPriceYen: 49_800_000 })], settings: { loan } });

    expect(screen.getByRole('button', { name: /^Monthly cost/ })).toHaveTextContent(/¥155,520/);
  });

  it('is also shown at a rate one point higher', async () => {
    await openMonthlyCost();

    expect(screen.getByText('At 2%')).toBeOnTheScreen();
    expect(screen.getByText('¥177,472')).toBeOnTheScreen();
  });

  it('comes with the cash needed at purchase', async () => {
    await openMonthlyCost();

    expect(screen.getByText('About ¥8,960,000')).toBeOnTheScreen();
  });

  it('is a lower bound while a fee is missing', async () => {
    await openMonthlyCost({ repairFundYen: null });

    expect(screen.getByText('incomplete')).toBeOnTheScreen();
    expect(screen.queryByText('¥141,520')).toBeNull();
    expect(screen.getAllByText('At least ¥141,520')).toHaveLength(2);
  });

  it('names the ground rent that a leasehold lacks', async () => {
    await openMonthlyCost({ landTenure: 'leasehold' });

    expect(screen.getByText('Not included: ground rent.')).toBeOnTheScreen();
  });

  it('opens Edit to add a missing fee', async () => {
    await openMonthlyCost({ repairFundYen: null });

    await pressButton('Add the missing fees');

    expect(screen.getByLabelText('Repair reserve')).toHaveDisplayValue('');
  });

  it("previews a changed loan at the property's price", async () => {
    await openMonthlyCost();

    await pressButton(/^Change the loan/);

    expect(screen.getByText('Loan payment on a ¥49.8M home')).toBeOnTheScreen();
  });
});
