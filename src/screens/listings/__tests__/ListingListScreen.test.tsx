import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { createPhone } from '../../../../dev/testing/accountTestSupport';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { saveRecords } from '../../../store/records/recordThunks';
import { createWorkspace } from '../../../store/workspaces/workspaceThunks';

const records = [
  buildCommunity('vanke', { name: '万科城市花园', district: '余杭区' }),
  buildCommunity('cuiyuan', { name: '翠苑四区', district: '西湖区' }),
  buildHome('large', 'vanke', { price: 3_420_000, orientation: 'S' }),
  buildHome('small', 'cuiyuan', { price: 2_750_000, orientation: 'N', status: 'shortlisted' }),
];

const getCards = () => screen.queryAllByTestId('listing');
const getTitles = () => getCards().map(card => card.props.accessibilityLabel.split(',')[0]);

test('lists the highest score first', async () => {
  await renderApp({ records });
  expect(getTitles()).toEqual(['万科城市花园', '翠苑四区']);
});

test('a card says how many factors have data', async () => {
  await renderApp({ records });
  expect(screen.getAllByText('1 of 6 factors')).toHaveLength(2);
});

test('finds a community by its initials', async () => {
  await renderApp({ records });
  fireEvent.changeText(screen.getByRole('searchbox'), 'wkcs');
  await waitFor(() => expect(getTitles()).toEqual(['万科城市花园']));
});

test('a search without results says "No matches"', async () => {
  await renderApp({ records });
  fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a search in one workspace does not hide the homes of the next', async () => {
  const { adapters } = await createPhone('pro');
  const { store } = await renderApp({ adapters, records });
  fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');

  await act(() => store.dispatch(createWorkspace('0b6f5a52-7c1e-4d0a-9b53-2f4a8e6d1c37', 'Ours')));
  await act(() => store.dispatch(saveRecords(records)));

  await waitFor(() => expect(getCards()).toHaveLength(2));
});

test('the shortlist chip leaves only shortlisted homes', async () => {
  await renderApp({ records });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Shortlist' }));
  expect(getTitles()).toEqual(['翠苑四区']);
});

describe('the filter sheet', () => {
  async function chooseDistrict() {
    await renderApp({ records });
    pressButton('Filters');
    fireEvent.press(screen.getByRole('checkbox', { name: '西湖区' }));
  }

  test('changes nothing when it is closed without Apply', async () => {
    await chooseDistrict();
    pressButton('Close');
    expect(getCards()).toHaveLength(2);
  });

  test('shows the result count on Apply, and applies it', async () => {
    await chooseDistrict();
    pressButton('Apply (1 home)');
    expect(getTitles()).toEqual(['翠苑四区']);
  });

  test('clears the draft on Reset', async () => {
    await chooseDistrict();
    pressButton('Reset');
    expect(screen.getByRole('button', { name: 'Apply (2 homes)' })).toBeOnTheScreen();
  });

  test('leaves a chip that removes the filter', async () => {
    await chooseDistrict();
    pressButton('Apply (1 home)');
    pressButton('西湖区');
    expect(getCards()).toHaveLength(2);
  });

  test('refuses a minimum above the maximum', async () => {
    await renderApp({ records });
    pressButton('Price');
    fireEvent.changeText(screen.getByLabelText('Price, Minimum'), '500万');
    fireEvent.changeText(screen.getByLabelText('Price, Maximum'), '300万');
    pressButton('Apply');
    expect(screen.getByText('The minimum cannot be above the maximum')).toBeOnTheScreen();
  });
});

describe('multi-select', () => {
  async function deleteAll() {
    await renderApp({ records });
    fireEvent(getCards()[0], 'longPress');
    pressButton('Select all');
    pressButton('Delete');
    await screen.findByText('No homes yet');
  }

  test('deletes every selected home', async () => {
    await deleteAll();
    expect(await screen.findByText('2 listings deleted')).toBeOnTheScreen();
  });

  test('Undo brings the deleted homes back', async () => {
    await deleteAll();
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await waitFor(() => expect(getCards()).toHaveLength(2));
  });

  test('does not delete a selected home that the search has hidden', async () => {
    await renderApp({ records });
    fireEvent(getCards()[0], 'longPress');
    pressButton('Select all');
    fireEvent.changeText(screen.getByRole('searchbox'), 'wkcs');
    await screen.findByText('1 selected');
    pressButton('Delete');
    expect(await screen.findByText('Listing deleted')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  test('editing one listing re-renders one card', async () => {
    const homes = range(5).map(index => buildHome(`home-${index}`, 'vanke'));
    const { store } = await renderApp({ records: [records[0], ...homes] });
    // A host element's props object is replaced exactly when its card renders.
    const previousProps = getCards().map(card => card.props);

    await act(() =>
      store.dispatch(saveRecords([{ type: 'home', id: 'home-2', fields: { price: 1_000_000 } }])),
    );
    expect(getCards().filter(card => !previousProps.includes(card.props))).toHaveLength(1);
  });

  test('a list of 10,000 mounts only about a screen of cards', async () => {
    await renderApp({
      records: [records[0], ...range(10_000).map(index => buildHome(`home-${index}`, 'vanke'))],
    });
    expect(screen.getByText('10,000')).toBeOnTheScreen();
    expect(getCards().length).toBeLessThan(25);
  });
});
