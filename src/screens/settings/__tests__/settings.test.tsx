import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { openNotebook } from '../../../../dev/openNotebook';
import { buildCar } from '../../../../dev/recordBuilders';
import { pressButton, pressMenuItem } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

function openRecentlyDeleted() {
  const deletedAt = subHours(new Date(), 10.5 * 24).toISOString();
  return renderApp({
    records: [buildCar('car', { deletedAt })],
    route: { name: 'RecentlyDeleted' },
  });
}

test('Recently Deleted shows the days left', async () => {
  await openRecentlyDeleted();
  expect(screen.getByText('20 days left')).toBeOnTheScreen();
});

test('Delete now erases a listing after a confirmation', async () => {
  await openRecentlyDeleted();
  pressButton('Delete 大众 · 帕萨特 now');
  pressButton('Delete now');
  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});

test('the language changes at once', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  pressButton(/^Language/);
  await pressMenuItem('简体中文', 'radio');
  expect(await screen.findByRole('tab', { name: '设置' })).toBeOnTheScreen();
});

test("a mode's accent is kept after a restart", async () => {
  const { adapters } = await renderApp({ route: { name: 'Appearance' } });
  const [, rentViolet] = screen.getAllByRole('radio', { name: 'Violet' });
  fireEvent.press(rentViolet);
  await waitFor(() => expect(rentViolet).toBeChecked());

  const restartedStore = await openNotebook(adapters);
  expect(restartedStore.getState().settings.accentColours).toEqual({
    buy: 'blue',
    rent: 'violet',
    car: 'orange',
  });
});

test('About credits OpenStreetMap', async () => {
  await renderApp({ route: { name: 'About' } });
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen();
});
