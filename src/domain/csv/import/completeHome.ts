import { findDistrict, getCityByCode } from '../../../../common/catalogs/cities';
import type { CommunityValues, HomeValues } from '../../../../common/records/types';

export type HomeCells = Partial<HomeValues & Omit<CommunityValues, 'name'>> & {
  communityName?: string;
};

const PLATFORM_BY_DOMAIN = new Map([
  ['lianjia.com', '链家'],
  ['ke.com', '贝壳'],
  ['anjuke.com', '安居客'],
  ['58.com', '58同城'],
  ['fang.com', '房天下'],
  ['ziroom.com', '自如'],
  ['5i5j.com', '我爱我家'],
]);

function findPlatform(url: string): string | undefined {
  return PLATFORM_BY_DOMAIN.get(/^https?:\/\/(?:[\w-]+\.)*(\w+\.com)\//.exec(url)?.[1] ?? '');
}

/** Spells a home's values as the editor does, so that filters and community matching see one value. */
export function completeHome(cells: HomeCells): HomeCells {
  const { communityName, district, street, metroLine, platform, sourceUrl } = cells;
  const city = getCityByCode(cells.cityCode);
  return {
    ...cells,
    communityName: communityName?.replace(/\s+/g, ' '),
    district: (city && district && findDistrict(city, district)) || district,
    street: street === communityName ? undefined : street,
    metroLine: metroLine?.replace(/^(\d+)(?:\.0)?$/, '$1号线'),
    platform: platform ?? findPlatform(sourceUrl ?? ''),
  };
}
