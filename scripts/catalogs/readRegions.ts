import { parseGeoJSON } from 'echarts';
import gcoord from 'gcoord';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type Position = [lng: number, lat: number];

/** An area of echarts' province maps, in WGS-84. */
export interface Region {
  /** Null outside the mainland. */
  cityCode: string | null;
  center: Position;
  /** Each polygon is its outer ring, then its holes. */
  polygons: Position[][][];
}

interface ProvinceMap {
  features: { id?: string; properties: { name: string } }[];
}

const PROVINCE_DIRECTORY = path.join(path.dirname(require.resolve('echarts')), 'map/json/province');

/** These maps show districts, which all belong to one city or lie outside the mainland. */
const CITY_CODE_BY_PROVINCE: Record<string, string | null> = {
  beijing: '110000',
  tianjin: '120000',
  shanghai: '310000',
  chongqing: '500000',
  xianggang: null,
  aomen: null,
  taiwan: null,
};

/** Regions that were merged or recoded after the maps were made. */
const CITY_CODE_BY_REGION_NAME: Record<string, string> = {
  莱芜市: '370100',
  山南市: '540500',
  那曲地区: '540600',
  哈密市: '650500',
};

function toWgs84(position: Position): Position {
  return gcoord.transform(position, gcoord.GCJ02, gcoord.WGS84);
}

function readProvince(fileName: string): Region[] {
  const province = path.basename(fileName, '.json');
  const map: ProvinceMap = JSON.parse(
    readFileSync(path.join(PROVINCE_DIRECTORY, fileName), 'utf8'),
  );

  function getCityCode(regionName: string): string | null {
    if (province in CITY_CODE_BY_PROVINCE) return CITY_CODE_BY_PROVINCE[province];
    const feature = map.features.find(({ properties }) => properties.name === regionName);
    const cityCode = CITY_CODE_BY_REGION_NAME[regionName] ?? feature?.id;
    if (cityCode === undefined) throw new Error(`Region ${regionName} in ${fileName} has no id`);
    return cityCode;
  }

  return parseGeoJSON(map).map(region => ({
    cityCode: getCityCode(region.name),
    center: toWgs84(region.center),
    polygons: region.geometries.map(({ exterior, interiors = [] }) =>
      [exterior, ...interiors].map(ring => ring.map(toWgs84)),
    ),
  }));
}

export function readRegions(): Region[] {
  return readdirSync(PROVINCE_DIRECTORY).sort().flatMap(readProvince);
}
