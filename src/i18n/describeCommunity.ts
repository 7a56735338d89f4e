import type { CommunityValues } from '../../common/records/types';
import { formatCityName } from './formatCityName';
import { joinParts } from './formatters';

/** Where a community is, such as 杭州 · 西湖区 · 蒋村. */
export function describeCommunity(
  { cityCode, district, metroStation }: CommunityValues,
  language: string,
): string {
  return joinParts([formatCityName(cityCode, language), district, metroStation]);
}
