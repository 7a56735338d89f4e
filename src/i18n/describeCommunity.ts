import { getCityByCode } from '../../common/catalogs/cities';
import type { CommunityValues } from '../../common/records/types';
import { joinParts } from './formatters';

/** Where a community is, such as 杭州 · 西湖区 · 蒋村. */
export function describeCommunity(
  { cityCode, district, metroStation }: CommunityValues,
  language: string,
): string {
  return joinParts([formatCityName(cityCode, language), district, metroStation]);
}

/** 杭州 or Hangzhou. Undefined for a blank or unknown code. */
export function formatCityName(
  cityCode: string | null | undefined,
  language: string,
): string | undefined {
  const city = getCityByCode(cityCode);
  return language === 'zh' ? city?.shortName : city?.englishName;
}
