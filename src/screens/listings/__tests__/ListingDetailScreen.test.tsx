import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressButton, pressMenuItem } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectListings } from '../../../store/listings/listingSelectors';

function openHome(fields = {}) {
  return renderApp({
    records: [
      buildCommunity('community', { metroStation: '蒋村' }),
      buildHome('home', 'community', fields),
    ],
    route: { name: 'ListingDetail', params: { mode: 'buy', listingId: 'home' } },
  });
}

function openCar(fields = {}) {
  return renderApp({
    records: [buildCar('car', fields)],
    route: { name: 'ListingDetail', params: { mode: 'car', listingId: 'car' } },
  });
}

test('shows a listing number digit for digit', async () => {
  await openHome({ listingNo: '2100186981689458688' });
  expect(screen.getByText('2100186981689458688')).toBeOnTheScreen();
});

test('leaves out a field that is blank', async () => {
  await openHome();
  expect(screen.queryByText('Listing number')).toBeNull();
});

test('shortlists a home in one tap', async () => {
  await openHome();
  pressButton('Add to shortlist');
  expect(await screen.findByRole('button', { name: 'Remove from shortlist' })).toBeOnTheScreen();
});

test("dials the agent's number", async () => {
  const { adapters } = await openHome({ agentPhone: '138 0000 0000' });
  pressButton(/^Call the agent/);
  expect(adapters.openedUrls).toEqual(['tel:13800000000']);
});

test('opens the source link', async () => {
  const { adapters } = await openHome({ sourceUrl: 'https://example.com/1' });
  fireEvent.press(screen.getByRole('link', { name: /^Open the source link/ }));
  expect(adapters.openedUrls).toEqual(['https://example.com/1']);
});

test('offers no Duplicate for a home', async () => {
  await openHome();
  pressButton('More');
  expect(screen.queryByRole('button', { name: 'Duplicate' })).toBeNull();
});

test('duplicates a car', async () => {
  const { store } = await openCar();
  pressButton('More');
  await pressMenuItem('Duplicate');
  await waitFor(() => expect(selectListings(store.getState(), 'car')).toHaveLength(2));
});

test("does not call a used car's asking price a guide price", async () => {
  await openCar({ isUsed: true });
  expect(screen.queryByText('Guide price')).toBeNull();
});

test('says so when the listing has been deleted', async () => {
  await openCar({ deletedAt: new Date().toISOString() });
  expect(screen.getByText('This listing has been deleted')).toBeOnTheScreen();
});
