import { act, fireEvent, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { buildCommunity, buildDestination, buildHome } from '../../../../dev/recordBuilders';
import { findButton, pressControl } from '../../../../dev/testing/interactions';
import { createMapPhone, HOME_POINT } from '../../../../dev/testing/mapTestSupport';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectCommunity } from '../../../store/commute/commuteSelectors';

async function openDetail({
  phone = createMapPhone(),
  community = HOME_POINT,
  destinations = [buildDestination('office')],
} = {}) {
  const records = [buildCommunity('xixi', community), buildHome('home', 'xixi'), ...destinations];
  const route = { name: 'ListingDetail', params: { mode: 'buy', listingId: 'home' } };
  const { store } = await renderApp({ adapters: phone.adapters, records, route });
  return () => selectCommunity(store.getState(), 'xixi').fields;
}

async function typeMinutes(text) {
  await pressControl(/^Office, /);
  fireEvent.changeText(screen.getByLabelText('One way'), text);
  await pressControl('Save');
}

describe('the table', () => {
  it('shows the travel mode, distance and minutes of a route', async () => {
    await openDetail();
    expect(await findButton('Office, Driving 4.9 km, 10 min')).toBeOnTheScreen();
  });

  it('invites the user to add a first destination', async () => {
    await openDetail({ destinations: [] });
    expect(await findButton('Add destination')).toBeOnTheScreen();
  });

  it('says that routes are not available on a server without map data', async () => {
    const phone = createMapPhone();
    phone.refuseOperation('calculateRoute', 'mapDataUnavailable');
    await openDetail({ phone });
    expect(await screen.findByText(/^Routes are not available on this server/)).toBeOnTheScreen();
  });

  it('gives the reason of a refusal, and retries it', async () => {
    const phone = createMapPhone();
    const restoreRoutes = phone.refuseOperation('calculateRoute', 'noRoute');
    await openDetail({ phone });
    await screen.findByText('No road connects the two places');
    restoreRoutes();
    await pressControl('Retry the route to Office');
    expect(await findButton(/^Office, Driving/)).toBeOnTheScreen();
  });
});

describe('typed minutes', () => {
  it('work offline and without a location', async () => {
    const phone = createMapPhone();
    phone.adapters.connectivity.setOnline(false);
    await openDetail({ phone, community: {} });
    await typeMinutes('45');
    expect(await findButton('Office, Typed in, 45 min')).toBeOnTheScreen();
  });

  it('are not dropped without a question when the sheet closes', async () => {
    await openDetail();
    await pressControl(/^Office, /);
    fireEvent.changeText(screen.getByLabelText('One way'), '45');
    await pressControl('Close');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('give way to the route again', async () => {
    await openDetail();
    await typeMinutes('45');
    await pressControl(/^Office, Typed in/);
    await pressControl('Use the route’s estimate');
    expect(await findButton(/^Office, Driving/)).toBeOnTheScreen();
  });

  it.each(['0', '601', '4.5', 'soon'])('refuse %s with an error beside the field', async text => {
    await openDetail();
    await typeMinutes(text);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

describe('Set location', () => {
  async function selectOwnSearchResult() {
    await pressControl('Set location');
    await pressControl(/^西溪云庐, Community/);
    return screen.findByRole('checkbox', { name: /^Nearest metro: 蒋村/ });
  }

  it('saves the place with its nearest station, and computes the route', async () => {
    const getCommunity = await openDetail({ community: {} });
    await selectOwnSearchResult();
    await pressControl('Use this location');
    await findButton(/^Office, Driving/);
    expect(getCommunity()).toMatchObject({
      ...HOME_POINT,
      metroStation: '蒋村',
      metroDistanceM: 419,
    });
  });

  it('keeps the station that the user entered', async () => {
    const getCommunity = await openDetail({ community: { metroStation: '文新' } });
    await selectOwnSearchResult();
    await pressControl('Use this location');
    expect(getCommunity()).toMatchObject({ ...HOME_POINT, metroStation: '文新' });
  });

  it('replaces that station when the user accepts the offer', async () => {
    const getCommunity = await openDetail({ community: { metroStation: '文新' } });
    fireEvent.press(await selectOwnSearchResult());
    await pressControl('Use this location');
    expect(getCommunity().metroStation).toBe('蒋村');
  });
});

describe('the map', () => {
  it('hands the native map a route of its own colour for each destination', async () => {
    const phone = createMapPhone();
    const MapView = jest.fn(() => null);
    phone.adapters.views = { MapView };
    await openDetail({
      phone,
      destinations: [buildDestination('office'), buildDestination('school', { name: 'School' })],
    });
    await findButton(/^School, Driving/);
    const { routes } = MapView.mock.lastCall[0];
    expect(new Set(routes.map(route => route.color)).size).toBe(2);
  });

  it('becomes the route diagram when the native map does not load', async () => {
    const phone = createMapPhone();
    phone.adapters.views = {
      MapView: ({ onUnavailable }) => <Pressable testID="native-map" onLayout={onUnavailable} />,
    };
    await openDetail({ phone });
    act(() => screen.getByTestId('native-map').props.onLayout());
    expect(screen.getByTestId('route-diagram')).toBeOnTheScreen();
  });
});
