import { calculateDistanceM } from '../distance';

it('measures one degree of latitude as 111.2 km', () => {
  expect(calculateDistanceM({ lat: 30, lng: 120 }, { lat: 31, lng: 120 })).toBeCloseTo(111_195, 0);
});

it('measures one degree of longitude at 60° north as half of that', () => {
  expect(calculateDistanceM({ lat: 60, lng: 120 }, { lat: 60, lng: 121 })).toBeCloseTo(55_597, 0);
});

it('measures antipodes as half the circumference', () => {
  expect(calculateDistanceM({ lat: 30, lng: 120 }, { lat: -30, lng: -60 })).toBeCloseTo(
    20_015_087,
    -1,
  );
});
