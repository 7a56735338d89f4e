import { buildCarListing } from '../../../../dev/testing/buildListings';
import { groupListings } from '../grouping';

const cars = [
  buildCarListing('a'),
  buildCarListing('b', { brand: '保时捷', series: '911' }),
  buildCarListing('c', { series: '迈腾' }),
  buildCarListing('d'),
];

const getLabels = (groupBy, collapsedIds = []) =>
  groupListings(cars, groupBy, collapsedIds).map(entry => entry.title ?? entry.id);

test('groups by brand, keeping the order within a group', () => {
  expect(getLabels('brand')).toEqual(['大众', 'a', 'c', 'd', '保时捷', 'b']);
});

test('keeps a series named by digits at the position of its best car', () => {
  expect(getLabels('series')).toEqual(['帕萨特', 'a', 'd', '911', 'b', '迈腾', 'c']);
});

test('titles a group by brand and series', () => {
  expect(getLabels('brandAndSeries')[0]).toBe('大众 · 帕萨特');
});

test('leaves only the header of a collapsed group', () => {
  expect(getLabels('brand', ['group/大众'])).toEqual(['大众', '保时捷', 'b']);
});
