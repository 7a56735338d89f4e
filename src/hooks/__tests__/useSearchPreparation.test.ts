import { renderHook } from '@testing-library/react-native';

import { useSearchPreparation } from '../useSearchPreparation';

const ITEMS = ['a', 'b', 'c'];
const SLOW_ITEM_DURATION_MS = 100;

function renderSlowPreparation() {
  const preparedItems = [];
  const prepareItem = item => {
    preparedItems.push(item);
    jest.setSystemTime(Date.now() + SLOW_ITEM_DURATION_MS);
  };
  return { preparedItems, ...renderHook(() => useSearchPreparation(ITEMS, prepareItem)) };
}

beforeEach(() => jest.useFakeTimers());

test('prepares every item once', () => {
  const { preparedItems } = renderSlowPreparation();
  jest.runAllTimers();
  expect(preparedItems).toEqual(ITEMS);
});

test('yields when a slice has used its time', () => {
  const { preparedItems } = renderSlowPreparation();
  jest.runOnlyPendingTimers();
  expect(preparedItems).toEqual(['a']);
});

test('stops on unmount', () => {
  const { preparedItems, unmount } = renderSlowPreparation();
  unmount();
  jest.runAllTimers();
  expect(preparedItems).toEqual([]);
});
