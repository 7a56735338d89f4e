import type { PlaceCategory } from '../../../common/places';

export type OsmTags = Readonly<Record<string, string | undefined>>;

type TagRule = [category: PlaceCategory, key: string, values: readonly string[] | 'any'];

const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
];

/** The first rule that matches decides. */
const TAG_RULES: TagRule[] = [
  ['school', 'amenity', ['school', 'kindergarten', 'university', 'college']],
  ['hospital', 'amenity', ['hospital']],
  ['mall', 'shop', ['mall', 'department_store']],
  ['residential', 'landuse', ['residential']],
  ['residential', 'building', ['apartments', 'residential', 'dormitory']],
  ['office', 'office', 'any'],
  ['office', 'building', ['office', 'commercial', 'government', 'industrial']],
  ['office', 'landuse', ['commercial', 'industrial']],
  ['office', 'amenity', ['research_institute', 'townhall', 'courthouse']],
  ['mall', 'landuse', ['retail']],
  ['park', 'leisure', ['park']],
  ['area', 'place', ['town', 'suburb', 'quarter', 'neighbourhood', 'village', 'city_block']],
  ['street', 'highway', ROAD_CLASSES],
  ['other', 'aeroway', ['aerodrome', 'terminal']],
  ['other', 'tourism', ['attraction', 'museum', 'hotel']],
  ['other', 'building', 'any'],
];

const METRO_STATION_TYPES = ['subway', 'light_rail', 'monorail'];

function classifyStation(tags: OsmTags): PlaceCategory {
  return tags.subway === 'yes' || METRO_STATION_TYPES.includes(tags.station ?? '')
    ? 'metro'
    : 'railway';
}

/** Returns null for a feature that nobody commutes from or to, such as a bus stop or a river. */
export function classifyPlace(tags: OsmTags): PlaceCategory | null {
  if (tags.railway === 'station') return classifyStation(tags);
  const rule = TAG_RULES.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && (values === 'any' || values.includes(value));
  });
  return rule?.[0] ?? null;
}
