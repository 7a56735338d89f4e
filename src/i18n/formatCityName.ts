import { getCityByCode } from '../../common/catalogs/cities';

/** 杭州 or Hangzhou. Undefined for a blank or unknown code. */
export function formatCityName(
  cityCode: string | null | undefined,
  language: string,
): string | undefined {
  const city = getCityByCode(cityCode);
  return language === 'zh' ? city?.shortName : city?.englishName;
}
