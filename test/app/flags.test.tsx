import { screen } from '@testing-library/react-native';
import { buildProperty } from '../factories';
import { createFakeConnectivity, createFakePublicDataClient } from '../fakes/services';
import { pressButton, renderDetail } from '../support/renderApp';

const NO_FLAGS = 'None of the five checks raised a point.';

describe('things to check', () => {
  it('says that nothing was raised when every check was made', async () => {
    await renderDetail();
    expect(screen.getByText(NO_FLAGS)).toBeOnTheScreen();
  });

  it('names the water check as not made while the hazards are not fetched', async () => {
    await renderDetail({ connectivity: createFakeConnectivity(false) });
    expect(screen.getByText('Couldn’t be checked: Water depth at this floor')).toBeOnTheScreen();
    expect(screen.queryByText(NO_FLAGS)).toBeNull();
  });

  it('flags a low floor in a fetched flood zone', async () => {
    await renderDetail({
      properties: [buildProperty({ floor: 2 })],
      publicDataClient: createFakePublicDataClient({ hazardLevels: { flood: 3 } }),
    });
    await pressButton(/Things to check/);
    expect(screen.getByText('Flood: the mapped depth here may reach 2F.')).toBeOnTheScreen();
  });

  it('gives the reason and a question for the agent', async () => {
    await renderDetail({ properties: [buildProperty({ repairFundYen: 9_800 })] });
    await pressButton(/Things to check/);
    expect(screen.getByText(/^¥140 per m² a month, against the ministry’s ¥170–430/)).toBeOnTheScreen();
    expect(screen.getByText(/^May I see the long-term repair plan/)).toBeOnTheScreen();
  });

  it('leads from a check that lacks an input to the form', async () => {
    await renderDetail({ properties: [buildProperty({ landTenure: null })] });
    await pressButton(/Things to check/);
    await pressButton('Add the missing details');
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});
