import { sql, type RawBuilder } from 'kysely';
import { getMetresPerLongitudeDegree, METRES_PER_LATITUDE_DEGREE } from '../../../common/distance';
import { normalizeText } from '../../../common/normalizeText';
import { PLACE_CATEGORIES, type PlaceCategory } from '../../../common/places';
import type { GeoPoint } from '../../../common/records/types';
import type { Database } from '../db/database';
import { requireCurrentImportId } from '../mapImport/mapImports';
import { MAX_STATION_DISTANCE_M, pickNearestStation } from './nearestStation';
import { listQueryGrams, NAME_DELIMITER } from './searchText';
import { SEARCH_RADIUS_M, type MetroStation, type Place, type PlaceIndex } from './types';

const MAX_RESULT_COUNT = 20;

/** Above this radius, only the categories by which people describe a part of a city are landmarks. */
const MAX_DETAIL_RADIUS_M = 2_500;
const CITY_LANDMARK_CATEGORIES: PlaceCategory[] = ['metro', 'railway', 'area'];
const LANDMARK_CELLS_PER_RADIUS = 8;

const CATEGORY_RANK = sql`array_position(${PLACE_CATEGORIES}::text[], category)`;

function buildEastOffset({ lat, lng }: GeoPoint): RawBuilder<number> {
  return sql`((lng - ${lng}) * ${getMetresPerLongitudeDegree(lat)})`;
}

function buildNorthOffset({ lat }: GeoPoint): RawBuilder<number> {
  return sql`((lat - ${lat}) * ${METRES_PER_LATITUDE_DEGREE})`;
}

function buildSquareFilter({ lat, lng }: GeoPoint, radiusM: number): RawBuilder<boolean> {
  const latRadius = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lngRadius = radiusM / getMetresPerLongitudeDegree(lat);
  return sql`lat between ${lat - latRadius} and ${lat + latRadius}
    and lng between ${lng - lngRadius} and ${lng + lngRadius}`;
}

function buildTextFilter(text: string): RawBuilder<boolean> {
  return sql`strpos(search_text, ${text}) > 0`;
}

export class PostgresPlaceIndex implements PlaceIndex {
  constructor(private readonly database: Database) {}

  /**
   * Exact names come first, a metro station before the area around it, then names that start with
   * the query. Within each group the nearest comes first.
   */
  searchPlaces(query: string, center?: GeoPoint): Promise<Place[]> {
    const text = normalizeText(query);
    const isExactMatch = buildTextFilter(NAME_DELIMITER + text + NAME_DELIMITER);
    const tieBreaker = center
      ? sql`point(${buildEastOffset(center)}, ${buildNorthOffset(center)}) <-> point(0, 0)`
      : sql`${CATEGORY_RANK}, length(name)`;
    return this.selectPlaces(sql`
      select name, category, lat, lng from places
      where grams @> ${listQueryGrams(text)}::text[]
        and ${buildTextFilter(text)}
        and ${center ? buildSquareFilter(center, SEARCH_RADIUS_M) : sql`true`}
      order by
        ${isExactMatch} desc,
        category = 'metro' and ${isExactMatch} desc,
        ${buildTextFilter(NAME_DELIMITER + text)} desc,
        ${tieBreaker}
      limit ${MAX_RESULT_COUNT}
    `);
  }

  /** Divides the square into cells and takes the best-known place of each. */
  listLandmarks(center: GeoPoint, radiusM: number): Promise<Place[]> {
    const categories = radiusM > MAX_DETAIL_RADIUS_M ? CITY_LANDMARK_CATEGORIES : PLACE_CATEGORIES;
    const cellSizeM = radiusM / LANDMARK_CELLS_PER_RADIUS;
    return this.selectPlaces(sql`
      select name, category, lat, lng from (
        select distinct on (cell_x, cell_y) name, category, lat, lng,
          floor(${buildEastOffset(center)} / ${cellSizeM}) as cell_x,
          floor(${buildNorthOffset(center)} / ${cellSizeM}) as cell_y,
          ${CATEGORY_RANK} as rank
        from places
        where category = any(${categories}) and ${buildSquareFilter(center, radiusM)}
        order by cell_x, cell_y, rank, length(name)
      ) as landmarks
      order by rank
    `);
  }

  async findNearestMetroStation(point: GeoPoint): Promise<MetroStation | null> {
    const stations = await this.selectPlaces(sql`
      select name, category, lat, lng from places
      where category = 'metro' and ${buildSquareFilter(point, MAX_STATION_DISTANCE_M)}
    `);
    return pickNearestStation(stations, point);
  }

  private async selectPlaces(query: RawBuilder<Place>): Promise<Place[]> {
    const { rows } = await query.execute(this.database);
    if (rows.length === 0) await requireCurrentImportId(this.database);
    return rows;
  }
}
