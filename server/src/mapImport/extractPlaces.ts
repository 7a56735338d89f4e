import { calculateDistanceM } from '../../../common/distance';
import type { PlaceCategory } from '../../../common/places';
import type { GeoPoint } from '../../../common/records/types';
import type { ImportedPlace } from '../places/types';
import { classifyPlace, type OsmTags } from './classifyPlace';

type Position = [lng: number, lat: number];

export interface OsmFeature {
  properties: OsmTags;
  geometry:
    | { type: 'Point'; coordinates: Position }
    | { type: 'LineString'; coordinates: Position[] }
    | { type: 'MultiPolygon'; coordinates: Position[][][] };
}

const MAX_NAME_LENGTH = 100;

/** Names such as 3号楼 and B座 identify a building only inside its compound. */
const BUILDING_NUMBER_PATTERN = /^[a-z]?[\d一二三四五六七八九十#-]*[a-z]?号?[楼栋幢座]?$/i;

/**
 * Features of one name and category within this distance are one place. A street consists of many
 * ways, an interchange has a station for each line, and a closed way is exported as line and area.
 */
const MERGE_DISTANCES_M: Partial<Record<PlaceCategory, number>> = {
  street: 3_000,
  metro: 1_000,
  railway: 1_000,
};
const DEFAULT_MERGE_DISTANCE_M = 300;

function listPositions({ geometry }: OsmFeature): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat(2);
}

function getMidrange(values: number[]): number {
  return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
}

function getRepresentativePoint(feature: OsmFeature, category: PlaceCategory): GeoPoint {
  const positions = listPositions(feature);
  // The centre of a curved street is not on the street.
  const middleVertex =
    category === 'street' ? positions[Math.floor(positions.length / 2)] : undefined;
  const [lng, lat] = middleVertex ?? [
    getMidrange(positions.map(([x]) => x)),
    getMidrange(positions.map(([, y]) => y)),
  ];
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function convertFeature(feature: OsmFeature): ImportedPlace | null {
  const name = feature.properties.name?.trim() ?? '';
  const category = classifyPlace(feature.properties);
  if (!category || name.length > MAX_NAME_LENGTH || BUILDING_NUMBER_PATTERN.test(name)) return null;
  return {
    name,
    englishName: feature.properties['name:en'],
    category,
    ...getRepresentativePoint(feature, category),
  };
}

/** Returns the distinct named places among `features`. */
export async function extractPlaces(
  features: AsyncIterable<OsmFeature> | Iterable<OsmFeature>,
): Promise<ImportedPlace[]> {
  const placesByKey = new Map<string, ImportedPlace[]>();
  for await (const feature of features) {
    const place = convertFeature(feature);
    if (!place) continue;
    const key = `${place.category}:${place.name}`;
    const namesakes = placesByKey.get(key) ?? [];
    const mergeDistanceM = MERGE_DISTANCES_M[place.category] ?? DEFAULT_MERGE_DISTANCE_M;
    if (namesakes.some(namesake => calculateDistanceM(namesake, place) <= mergeDistanceM)) continue;
    namesakes.push(place);
    placesByKey.set(key, namesakes);
  }
  return [...placesByKey.values()].flat();
}
