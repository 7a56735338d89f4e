import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { Pressable } from 'react-native';

import { APP_SETTINGS_URL, FAKE_POSITION } from '../../../../dev/fakes/createFakeAdapters';
import { buildCommunity, buildDestination, OFFICE_POINT } from '../../../../dev/recordBuilders';
import { pressControl } from '../../../../dev/testing/interactions';
import { createMapPhone, HOME_POINT } from '../../../../dev/testing/mapTestSupport';
import { renderApp } from '../../../../dev/testing/renderApp';
import { saveDestination } from '../../../store/commute/commuteThunks';
import { selectDestinations } from '../../../store/records/recordSelectors';
import { saveSettings } from '../../../store/settings/settingsThunks';

async function openDestinations(records = [], phone = createMapPhone()) {
  const app = await renderApp({
    adapters: phone.adapters,
    records,
    route: { name: 'Destinations' },
  });
  return {
    ...app,
    getDestinations: () => selectDestinations(app.store.getState()).map(record => record.fields),
  };
}

async function openPicker(phone = createMapPhone()) {
  const app = await openDestinations([], phone);
  await pressControl('Add destination');
  await pressControl(/^Set location/);
  return app;
}

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Community, office or station'), text);
}

async function confirmAndSave() {
  await pressControl('Use this location');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Office');
  await pressControl('Save');
}

describe('setting the location', () => {
  it('names a new destination after the place that was found', async () => {
    const app = await openPicker();
    typeQuery('西溪软件');
    await pressControl(/^西溪软件园/);
    await pressControl('Use this location');
    await pressControl('Save');
    expect(app.getDestinations()).toMatchObject([{ name: '西溪软件园', ...OFFICE_POINT }]);
  });

  it('uses the current location', async () => {
    const app = await openPicker();
    await pressControl('Use current location');
    await confirmAndSave();
    expect(app.getDestinations()).toMatchObject([FAKE_POSITION]);
  });

  it('uses a pin on the native map', async () => {
    const phone = createMapPhone();
    phone.adapters.views = {
      MapView: ({ onPressPoint }) =>
        onPressPoint && (
          <Pressable role="button" aria-label="Map" onPress={() => onPressPoint(HOME_POINT)} />
        ),
    };
    const app = await openPicker(phone);
    await pressControl('Map');
    await confirmAndSave();
    expect(app.getDestinations()).toMatchObject([HOME_POINT]);
  });

  it('links to the system settings when location access is denied', async () => {
    const phone = createMapPhone();
    phone.adapters.location = { getCurrentPosition: async () => ({ status: 'denied' }) };
    await openPicker(phone);
    await pressControl('Use current location');
    await pressControl('Open system settings');
    expect(phone.adapters.openedUrls).toEqual([APP_SETTINGS_URL]);
  });

  it('says that nothing matches', async () => {
    await openPicker();
    typeQuery('不存在');
    expect(await screen.findByText('Nothing found for “不存在”')).toBeOnTheScreen();
  });

  it('says that a server without map data has no search', async () => {
    const phone = createMapPhone();
    phone.refuseOperation('searchPlaces', 'mapDataUnavailable');
    await openPicker(phone);
    typeQuery('西溪');
    expect(
      await screen.findByText(/^Place search is not available on this server/),
    ).toBeOnTheScreen();
  });

  it('repeats a failed search on reconnection', async () => {
    const phone = createMapPhone();
    phone.adapters.connectivity.setOnline(false);
    await openPicker(phone);
    typeQuery('西溪软件');
    await screen.findByText(/^The server can’t be reached/);
    act(() => phone.adapters.connectivity.setOnline(true));
    expect(await screen.findByText('西溪软件园')).toBeOnTheScreen();
  });

  it('searches the whole map when nothing is near', async () => {
    const { store } = await openDestinations();
    await act(() => store.dispatch(saveSettings({ cityCode: '110000' })));
    await pressControl('Add destination');
    await pressControl(/^Set location/);
    typeQuery('西溪软件');
    expect(await screen.findByText('Offices · Hangzhou')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('refuses a destination without a location', async () => {
    const app = await openDestinations();
    await pressControl('Add destination');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Office');
    await pressControl('Save');
    expect(screen.getByText('Set the location')).toBeOnTheScreen();
    expect(app.getDestinations()).toEqual([]);
  });

  it('keeps a field that a partner changed while it was open', async () => {
    const app = await openDestinations([buildDestination('office')]);
    await pressControl(/^Office/);
    await act(() => app.store.dispatch(saveDestination('office', HOME_POINT)));
    fireEvent.press(screen.getByRole('radio', { name: 'Walking' }));
    await pressControl('Save');
    expect(app.getDestinations()).toMatchObject([{ ...HOME_POINT, travelMode: 'walking' }]);
  });

  it('keeps the typed name when the save fails', async () => {
    const app = await openDestinations([buildDestination('office')]);
    await pressControl(/^Office/);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Studio');
    app.adapters.storage.remainingWriteCount = 0;
    await pressControl('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
  });

  it('asks before it discards changes', async () => {
    const app = await openDestinations();
    await pressControl('Add destination');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Studio');
    await pressControl('Close');
    expect(app.navigation.getCurrentRoute().name).toBe('DestinationEditor');
    await pressControl('Discard changes');
    expect(app.navigation.getCurrentRoute().name).toBe('Destinations');
  });

  it('deletes a destination, with Undo', async () => {
    const app = await openDestinations([buildDestination('office')]);
    await pressControl(/^Office/);
    await pressControl('Delete destination');
    expect(app.getDestinations()).toEqual([]);
    await pressControl('Undo');
    expect(app.getDestinations()).toHaveLength(1);
  });
});

describe('the list', () => {
  it('names the limit instead of opening the editor for an eleventh destination', async () => {
    const app = await openDestinations(range(10).map(index => buildDestination(`office-${index}`)));
    await pressControl('Add destination');
    expect(await screen.findByText(/10/)).toBeOnTheScreen();
    expect(app.navigation.getCurrentRoute().name).toBe('Destinations');
  });

  it('names the community with the shortest trip', async () => {
    const farCommunity = buildCommunity('far', { name: '江南铭座', lat: 30.2, lng: 120.2 });
    await openDestinations([
      farCommunity,
      buildCommunity('near', HOME_POINT),
      buildDestination('office'),
    ]);
    expect(await screen.findByText('Driving · 10 min from 西溪云庐')).toBeOnTheScreen();
  });
});
