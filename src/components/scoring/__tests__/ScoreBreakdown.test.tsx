import { act, screen } from '@testing-library/react-native';

import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { MODE_FACTORS } from '../../../domain/scoring/weights';

function openDetail({ mode = 'buy', weights = {} } = {}) {
  const records = [
    buildCommunity('community', { metroDistanceM: 420 }),
    buildHome('home', 'community', { mode, taxFee: 30_000 }),
    { type: 'weightSet', id: mode, fields: weights },
  ];
  return renderApp({
    records,
    route: { name: 'ListingDetail', params: { mode, listingId: 'home' } },
  });
}

describe('ScoreBreakdown', () => {
  it("shows a factor's value and what it was calculated from", async () => {
    await openDetail();
    expect(screen.getByLabelText('Taxes, 90, 1% of price')).toBeOnTheScreen();
  });

  it('states the coverage when data is missing', async () => {
    await openDetail();
    expect(screen.getByText(/^Scored on 2 of 6 factors/)).toBeOnTheScreen();
  });

  it('shows an optional factor only once it has a weight', async () => {
    await openDetail({ weights: { userRating: 3 } });
    expect(screen.getByLabelText(/^My rating, no data/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Budget fit/)).toBeNull();
  });

  it('explains a missing score when every weight is 0', async () => {
    await openDetail({
      weights: Object.fromEntries(MODE_FACTORS.buy.map(factorKey => [factorKey, 0])),
    });
    expect(screen.getByText('Every weight is 0, so there is no score.')).toBeOnTheScreen();
  });

  it.each([
    ['School', 'buy', { name: 'HomeEditor', params: { focusField: 'schoolRating' } }],
    ['Commute', 'buy', { name: 'Destinations' }],
    ['Affordability', 'rent', { name: 'Weights', params: { mode: 'rent' } }],
  ])(
    'links %s without data to the screen that sets its input',
    async (factorName, mode, expectedRoute) => {
      const { navigation } = await openDetail({ mode });
      await act(async () => pressButton(new RegExp(`^${factorName}, no data`)));
      expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
    },
  );
});
