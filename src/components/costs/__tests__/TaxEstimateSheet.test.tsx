import { fireEvent, screen } from '@testing-library/react-native';

import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectPreferences } from '../../../store/ranking/rankingSelectors';

async function openEstimate(params) {
  const records = [buildCommunity('community'), buildHome('home', 'community', { areaSqm: 141 })];
  const app = await renderApp({
    records,
    route: { name: 'HomeEditor', params: { mode: 'buy', ...params } },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Estimate' }));
  return app;
}

describe('TaxEstimateSheet', () => {
  it('fills the tax field with the estimate', async () => {
    await openEstimate({ listingId: 'home' });
    pressButton('Use this estimate');
    expect(await screen.findByDisplayValue('45,000')).toBeOnTheScreen();
  });

  it("saves the home's ordinal for the workspace", async () => {
    const { store } = await openEstimate({ listingId: 'home' });
    fireEvent.press(screen.getByRole('radio', { name: '2nd' }));
    pressButton('Use this estimate');
    await screen.findByDisplayValue('60,000');
    expect(selectPreferences(store.getState()).homeOrdinal).toBe('second');
  });

  it('asks for the price and area first', async () => {
    await openEstimate({});
    expect(screen.getByText('Enter the price and area first')).toBeOnTheScreen();
  });
});
