import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCar, buildCommunity, buildHome } from '../../../../dev/recordBuilders';
import { pressButton, pressMenuItem, typeText } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import { selectPreferences, selectWeights } from '../../../store/ranking/rankingSelectors';

const RECORDS = [
  buildCommunity('nearMetro', { name: '地铁口', metroDistanceM: 300, schoolRating: 3 }),
  buildCommunity('goodSchool', { name: '学区房', metroDistanceM: 1_150, schoolRating: 5 }),
  buildHome('nearMetro', 'nearMetro'),
  buildHome('goodSchool', 'goodSchool'),
  buildCar('car', { colour: '珍珠白' }),
];

const openWeights = (mode, records = []) =>
  renderApp({ records: [...RECORDS, ...records], route: { name: 'Weights', params: { mode } } });
const getSlider = name => screen.getByLabelText(name);
const getTopLabels = () => screen.getAllByRole('listitem').map(row => row.props['aria-label']);

function startDrag(name, weight) {
  fireEvent(getSlider(name), 'slidingStart', 5);
  fireEvent(getSlider(name), 'valueChange', weight);
}

async function dragSlider(name, weight) {
  startDrag(name, weight);
  await act(async () => fireEvent(getSlider(name), 'slidingComplete', weight));
}

describe('a weight slider', () => {
  it('re-ranks the top three during a drag', async () => {
    await openWeights('buy');
    startDrag('School', 10);
    expect(getTopLabels()).toEqual([
      '1. 学区房, Score 83.3, up 1',
      '2. 地铁口, Score 73.3, down 1',
    ]);
  });

  it('writes nothing until it is released', async () => {
    const { store } = await openWeights('buy');
    await act(async () => startDrag('School', 10));
    expect(selectWeights(store.getState(), 'buy').school).toBe(5);
  });

  it("saves a screen reader's change, which has no drag", async () => {
    const { store } = await openWeights('buy');
    fireEvent(getSlider('School'), 'valueChange', 6);
    await waitFor(() => expect(selectWeights(store.getState(), 'buy').school).toBe(6));
  });

  it('returns to the saved weight and says so when the write fails', async () => {
    const { adapters } = await openWeights('buy');
    adapters.storage.remainingWriteCount = 0;
    await dragSlider('School', 10);
    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
    expect(getSlider('School')).toHaveAccessibilityValue({ now: 5 });
  });
});

describe('reset', () => {
  const weightSet = { type: 'weightSet', id: 'buy', fields: { school: 9, userRating: 4 } };

  it('restores the default weights', async () => {
    const { store } = await openWeights('buy', [weightSet]);
    pressButton('Reset weights');
    await screen.findByText('Weights reset');
    expect(selectWeights(store.getState(), 'buy')).toMatchObject({ school: 5, userRating: 0 });
  });

  it('can be undone', async () => {
    const { store } = await openWeights('buy', [weightSet]);
    pressButton('Reset weights');
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await waitFor(() =>
      expect(selectWeights(store.getState(), 'buy')).toMatchObject(weightSet.fields),
    );
  });
});

describe('preferences', () => {
  function saveBudget(text) {
    pressButton(/^Budget/);
    fireEvent.changeText(screen.getByLabelText('Budget', { exact: true }), text);
    pressButton('Save');
  }
  const budget = { type: 'preferences', id: 'preferences', fields: { budgetBuy: 3_000_000 } };

  it('reads a budget typed in 万', async () => {
    await openWeights('buy', [budget]);
    saveBudget('３８０万');
    expect(await screen.findByRole('button', { name: 'Budget, ¥3,800,000' })).toBeOnTheScreen();
  });

  it('refuses a budget that is not a number', async () => {
    await openWeights('buy', [budget]);
    saveBudget('plenty');
    expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  });

  it('removes a budget that is left blank', async () => {
    const { store } = await openWeights('buy', [budget]);
    saveBudget('');
    await waitFor(() => expect(selectPreferences(store.getState()).budgetBuy).toBeNull());
  });

  it('asks before it closes the budget sheet with a typed amount', async () => {
    await openWeights('buy', [budget]);
    pressButton(/^Budget/);
    await typeText('Budget', '3500000');

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByDisplayValue('3500000')).toBeOnTheScreen();
  });

  it('saves the commute rule', async () => {
    await openWeights('rent');
    pressButton(/^Commute counted/);
    await pressMenuItem(/^Longest/, 'radio');
    expect(
      await screen.findByRole('button', { name: 'Commute counted, Longest' }),
    ).toBeOnTheScreen();
  });

  it('raises the score of a car in a preferred colour', async () => {
    await openWeights('car');
    pressButton('Preferred colours');
    fireEvent.press(screen.getByRole('checkbox', { name: 'White' }));
    pressButton('Done');
    await waitFor(() => expect(getTopLabels()).toEqual(['1. 大众 · 帕萨特, Score 75.0']));
  });

  it('raises the score of a car of a preferred brand', async () => {
    await openWeights('car');
    pressButton('Preferred brands');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^大众/ }));
    pressButton(/^Done/);
    await waitFor(() => expect(getTopLabels()).toEqual(['1. 大众 · 帕萨特, Score 75.0']));
  });
});
