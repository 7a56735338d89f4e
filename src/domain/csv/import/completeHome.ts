import { findDistrict, getCityByCode } from '../../../../common/catalogs/cities';
import { parseOrientation } from '../../../../common/parsers/orientation';
import type { Orientation } from '../../../../common/records/enums';
import type { CommunityValues, HomeValues } from '../../../../common/records/types';

export type HomeCells = Partial<HomeValues & Omit<CommunityValues, 'name'>> & {
  communityName?: string;
  secondOrientation?: Orientation;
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

/** Scrapers copy a site's links with the name: `望京租房`, `朗廷 (距6号线管庄站500米) 地图`. */
const LINK_SUFFIX_PATTERN =
  /(?<![公廉出])租房$|二手房$|(?: ?[(（]距[^()（）]*[)）])? ?(?:查看)?地图$/;

function findPlatform(url: string): string | undefined {
  return PLATFORM_BY_DOMAIN.get(/^https?:\/\/(?:[\w-]+\.)*(\w+\.com)\//.exec(url)?.[1] ?? '');
}

function removeLinkSuffix(name: string | null | undefined): string | undefined {
  return name?.replace(LINK_SUFFIX_PATTERN, '') || undefined;
}

/** Spells a home's values as the editor does, so that filters and community matching see one value. */
export function completeHome({ secondOrientation, ...cells }: HomeCells): HomeCells {
  const { orientation, metroLine, platform, sourceUrl } = cells;
  const [communityName, district, street] = [cells.communityName, cells.district, cells.street].map(
    removeLinkSuffix,
  );
  const city = getCityByCode(cells.cityCode);
  return {
    ...cells,
    communityName: communityName
      ?.replace(/^(?:所在)?小区(?:名称)?[:：]\s*/, '')
      .replace(/\s+/g, ' '),
    district: (city && district && findDistrict(city, district)) || district,
    street: street === communityName ? undefined : street,
    orientation:
      orientation && secondOrientation
        ? (parseOrientation(`${orientation} ${secondOrientation}`) ?? 'other')
        : orientation,
    metroLine: metroLine?.replace(/^(\d+)(?:\.0)?$/, '$1号线'),
    platform: platform ?? findPlatform(sourceUrl ?? ''),
  };
}
