import { fireEvent, screen } from '@testing-library/react-native';

import { buildCommunity } from '../../../../dev/recordBuilders';
import { pressControl } from '../../../../dev/testing/interactions';
import { createMapPhone, HOME_POINT } from '../../../../dev/testing/mapTestSupport';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectCommunity } from '../../../store/commute/commuteSelectors';

async function openProposals(records, phone = createMapPhone()) {
  const { store } = await renderApp({
    adapters: phone.adapters,
    records,
    route: { name: 'LocationProposals' },
  });
  return id => selectCommunity(store.getState(), id).fields;
}

it('saves nothing until the user confirms', async () => {
  const getFields = await openProposals([buildCommunity('xixi')]);
  await screen.findByText('Found 1 location to review');
  expect(getFields('xixi').lat).toBeUndefined();
});

it('saves an exact match with its nearest station', async () => {
  const getFields = await openProposals([buildCommunity('xixi')]);
  await pressControl('Confirm 1 location');
  expect(getFields('xixi')).toMatchObject({
    ...HOME_POINT,
    metroStation: '蒋村',
    metroDistanceM: 419,
  });
});

it('keeps a station that the user entered', async () => {
  const getFields = await openProposals([buildCommunity('xixi', { metroStation: '文新' })]);
  await pressControl('Confirm 1 location');
  expect(getFields('xixi')).toMatchObject({ ...HOME_POINT, metroStation: '文新' });
});

it('leaves an inexact match unselected', async () => {
  await openProposals([buildCommunity('yunhe', { name: '运河宸园二期' })]);
  expect(
    await screen.findByRole('checkbox', { name: /^运河宸园二期, 运河宸园/ }),
  ).not.toBeChecked();
});

it('saves an inexact match that the user selects', async () => {
  const getFields = await openProposals([buildCommunity('yunhe', { name: '运河宸园二期' })]);
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressControl('Confirm 1 location');
  expect(getFields('yunhe').lat).toBe(30.3202);
});

it('does not propose a namesake in a neighbouring city', async () => {
  await openProposals([buildCommunity('shaoxing', { cityCode: '330600' })]);
  expect(await screen.findByText('The map has none of these names')).toBeOnTheScreen();
});

it('continues after an error when the user retries', async () => {
  const phone = createMapPhone();
  const restoreSearch = phone.refuseOperation('searchPlaces', 'internalError');
  await openProposals([buildCommunity('xixi')], phone);
  await screen.findByText('Something went wrong on the server.');
  restoreSearch();
  await pressControl('Retry');
  expect(await screen.findByText('Found 1 location to review')).toBeOnTheScreen();
});

it('continues by itself after a rate limit', async () => {
  const phone = createMapPhone();
  const restoreSearch = phone.refuseOperation('searchPlaces', 'rateLimited', {
    'retry-after': '1',
  });
  await openProposals([buildCommunity('xixi')], phone);
  await screen.findByText('Continuing in a moment');
  restoreSearch();
  expect(await screen.findByText('Found 1 location to review')).toBeOnTheScreen();
});
