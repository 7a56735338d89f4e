import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from '../../common/distance';
import type { GeoPoint } from '../../common/records/types';
import type { OsmFeature } from '../src/mapImport/extractPlaces';

export type SyntheticPosition = [eastKm: number, northKm: number];

/** A node if it has one position, otherwise a way. Ways connect where they share a position. */
export interface SyntheticFeature {
  tags: Record<string, string>;
  positions: SyntheticPosition[];
}

const ORIGIN: GeoPoint = { lat: 30.1, lng: 120.1 };

export function getPoint(eastKm: number, northKm: number): GeoPoint {
  return {
    lat: Number((ORIGIN.lat + (northKm * 1000) / METRES_PER_LATITUDE_DEGREE).toFixed(6)),
    lng: Number(
      (ORIGIN.lng + (eastKm * 1000) / getMetresPerLongitudeDegree(ORIGIN.lat)).toFixed(6),
    ),
  };
}

function formatTags(tags: SyntheticFeature['tags']): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

function formatOsmXml(features: SyntheticFeature[]): string {
  const nodeIds = new Map<string, number>();
  const nodes: string[] = [];
  const ways: string[] = [];
  function addNode(position: SyntheticPosition, tags = {}): number | undefined {
    if (!nodeIds.has(position.join())) {
      const { lat, lng } = getPoint(...position);
      nodes.push(
        `<node id="${nodes.length + 1}" lat="${lat}" lon="${lng}">${formatTags(tags)}</node>`,
      );
      nodeIds.set(position.join(), nodes.length);
    }
    return nodeIds.get(position.join());
  }
  for (const { tags, positions } of features) {
    if (positions.length === 1) {
      addNode(positions[0], tags);
    } else {
      const references = positions.map(position => `<nd ref="${addNode(position)}"/>`).join('');
      ways.push(`<way id="${ways.length + 1}">${references}${formatTags(tags)}</way>`);
    }
  }
  return ['<osm version="0.6">', ...nodes, ...ways, '</osm>'].join('\n');
}

/** Writes `features` as OpenStreetMap XML, which Valhalla reads as it does PBF, and returns the path. */
export async function writeOsmFile(
  directory: string,
  features: SyntheticFeature[],
): Promise<string> {
  const osmFile = path.join(directory, 'map.osm');
  await writeFile(osmFile, formatOsmXml(features));
  return osmFile;
}

/** Stands in for `osmium export`. The tests in test/osmium run the real program. */
export function convertToGeoJson(features: SyntheticFeature[]): OsmFeature[] {
  return features.map(({ tags, positions }) => {
    const coordinates = positions
      .map(position => getPoint(...position))
      .map(({ lat, lng }): [number, number] => [lng, lat]);
    return {
      properties: tags,
      geometry:
        coordinates.length === 1
          ? { type: 'Point', coordinates: coordinates[0] }
          : { type: 'LineString', coordinates },
    };
  });
}
