import { act, screen } from '@testing-library/react-native';

import {
  APP_SETTINGS_URL,
  createFakeAdapters,
  FAKE_POSITION,
} from '../../../../dev/fakes/createFakeAdapters';
import { pressControl, typeTexts } from '../../../../dev/testing/interactions';
import { openForm } from '../../../screens/editors/__tests__/editorSteps';

const TOKYO = { lat: 35.68, lng: 139.77 };

async function openCityPicker(getCurrentPosition?) {
  const adapters = createFakeAdapters();
  if (getCurrentPosition) adapters.location = { getCurrentPosition };
  await openForm('HomeEditor', { mode: 'buy' }, { adapters });
  await pressControl('City');
  return adapters;
}

it('detects the city', async () => {
  await openCityPicker();
  await pressControl('Use my location');
  expect(screen.getByRole('button', { name: 'City, Hangzhou' })).toBeOnTheScreen();
});

it('links to the system settings when the permission is denied', async () => {
  const adapters = await openCityPicker(async () => ({ status: 'denied' }));
  await pressControl('Use my location');
  await pressControl('Open system settings');
  expect(adapters.openedUrls).toEqual([APP_SETTINGS_URL]);
});

it.each([
  [{ status: 'unavailable' }, /could not be found/],
  [{ status: 'located', point: TOKYO }, /outside mainland China/],
])('explains the result %j', async (result, expectedMessage) => {
  await openCityPicker(async () => result);
  await pressControl('Use my location');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps a manual choice when the position arrives later', async () => {
  let resolvePosition;
  await openCityPicker(() => new Promise(resolve => (resolvePosition = resolve)));
  await pressControl('Use my location');
  await pressControl('Chengdu', 'radio');
  await act(async () => resolvePosition({ status: 'located', point: FAKE_POSITION }));
  expect(screen.getByRole('button', { name: 'City, Chengdu' })).toBeOnTheScreen();
});

it('fills the district by which a city was found', async () => {
  await openCityPicker();
  await typeTexts({ 'City, district or pinyin': 'kunshan' });
  await pressControl(/^Suzhou · 昆山市/, 'radio');
  expect(screen.getByRole('button', { name: 'District, 昆山市' })).toBeOnTheScreen();
});
