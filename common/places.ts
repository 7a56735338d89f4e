/** From the most to the least useful as a landmark. */
export const PLACE_CATEGORIES = [
  'metro',
  'railway',
  'area',
  'mall',
  'park',
  'hospital',
  'residential',
  'school',
  'office',
  'other',
  'street',
] as const;

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const MAX_PLACE_QUERY_LENGTH = 100;
export const MAX_LANDMARK_RADIUS_M = 50_000;
