import { PixelRatio } from 'react-native';

import { calculateTableLayout } from '../tableLayout';

const columns = Array(3).fill({ listing: { type: 'home' } });

beforeEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));

test('three columns of prices in 万 fit a 360-point phone', () => {
  expect(
    calculateTableLayout(322, { columns, maxNumberLength: '548.9万'.length }).contentWidth,
  ).toBeCloseTo(322);
});

test('columns widen for a price of eight digits', () => {
  const { columnWidth } = calculateTableLayout(282, {
    columns,
    maxNumberLength: '¥12,500,000'.length,
  });
  expect(columnWidth).toBeGreaterThan(95);
});
