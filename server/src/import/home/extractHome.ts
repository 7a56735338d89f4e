import type { HomeMode } from '../../../../common/records/enums';
import type { Findings, ImportKey } from '../fields';
import { hasMatch, maskSpans } from '../text/findings';
import { buildAlternation, regex } from '../text/patterns';
import { extractSchool, extractStreet } from './address';
import { extractArea } from './area';
import { extractBuildYear } from './buildYear';
import { findCity } from './city';
import { findCommunityInProse } from './communityInProse';
import { extractContact } from './contact';
import { findDistrictName } from './district';
import { extractDecoration, extractElevator, extractOwnership } from './features';
import { extractFloor } from './floor';
import { extractLayout } from './layout';
import { extractMetro } from './metro';
import { extractOrientation } from './orientation';
import { extractRent } from './rent';
import { extractPaymentTerms, extractRentalType } from './rentalTerms';
import { extractSalePrice } from './salePrice';
import { findStatedCommunity } from './statedCommunity';

/** Only a home has these. A meeting notice too has a floor, an area, an amount and a phone number. */
const HOME_KEYS: ImportKey[] = [
  'layoutRooms',
  'decoration',
  'floorLevel',
  'ownershipYears',
  'rentalType',
  'depositMonths',
];
const SUPPORTING_KEYS: ImportKey[] = [
  'communityName',
  'price',
  'areaSqm',
  'orientation',
  'metroStation',
  'totalFloors',
  'hasElevator',
];
const OFFER = regex`${buildAlternation(`
  出售 出租 急售 急卖 要卖 想卖 转租 招租 直租 房源 房东 二手房 总价 售价 挂牌 月租 租金 看房 拎包
  for_sale for_rent to_rent
`)}`;
/** Requests, tradesmen's quotes, furniture sales and policy news describe a home, but offer none. */
const NOT_AN_OFFER = regex`^[^]{0,12}求[租购]|\d{4}元?以[下内]|^[^]{0,30}装修预算|装修(?:报价|套餐)|半包|工期|自提(?![点柜])|包邮|搬家公司|^[^]{0,12}新政`;
const OTHER_PROPERTY = buildAlternation('车位 车库 商铺 店铺 门面 仓库 厂房 写字楼 办公室');
const OTHER_PROPERTY_OFFER = regex`^[^带含送室房居]{0,8}(?:${OTHER_PROPERTY}(?:出[租售]|转[让租]|招租)|(?:出[租售]|转让)${OTHER_PROPERTY})`;

function isHomeListing(text: string, findings: Findings): boolean {
  if (hasMatch(text, NOT_AN_OFFER) || hasMatch(text, OTHER_PROPERTY_OFFER)) return false;
  const countFound = (keys: ImportKey[]): number => keys.filter(key => findings[key]).length;
  const [homeCount, supportingCount] = [countFound(HOME_KEYS), countFound(SUPPORTING_KEYS)];
  const isOffer = hasMatch(text, OFFER);
  if (homeCount > 0) return isOffer || homeCount + supportingCount >= 2;
  const hasPricedSpace = findings.price && (findings.areaSqm || findings.orientation);
  return isOffer ? supportingCount >= 2 : Boolean(hasPricedSpace);
}

function extractLease(text: string): Findings {
  const paymentTerms = extractPaymentTerms(text);
  // The 押 of 押一付三 must not label the rent next to it as a deposit.
  const rent = extractRent(maskSpans(text, [paymentTerms.depositMonths]));
  return { ...rent, ...paymentTerms, ...extractRentalType(text) };
}

function extractDetails(text: string, mode: HomeMode): Findings {
  const terms =
    mode === 'buy' ? { ...extractSalePrice(text), ...extractOwnership(text) } : extractLease(text);
  const isSharedRoom = terms.rentalType?.value === 'shared';
  return {
    ...terms,
    ...extractLayout(text),
    ...extractArea(text, isSharedRoom),
    ...extractFloor(text),
    ...extractOrientation(text, isSharedRoom),
    ...extractBuildYear(text),
    ...extractDecoration(text),
    ...extractElevator(text),
    ...extractContact(text),
  };
}

/** Names run together in Chinese, so each is masked once found and the next starts where it ends. */
function extractPlaces(text: string, details: Findings): Findings {
  const statedCommunity = findStatedCommunity(text);
  const textWithoutCommunity = maskSpans(text, [statedCommunity]);
  const cityName = findCity(textWithoutCommunity);
  const district = findDistrictName(textWithoutCommunity, cityName);
  const textWithoutRegion = maskSpans(text, [cityName, district]);
  const metro = extractMetro(textWithoutRegion);
  const { schoolDistrict } = extractSchool(text);
  const textWithoutLandmarks = maskSpans(textWithoutRegion, [metro.metroStation, schoolDistrict]);
  const { street } = extractStreet(maskSpans(textWithoutLandmarks, [statedCommunity]));
  const communityName =
    statedCommunity ??
    findCommunityInProse(maskSpans(textWithoutLandmarks, [street]), [
      ...Object.values(details),
      metro.metroLine,
      metro.metroDistanceM,
    ]) ??
    // Older buildings have no name, and sites list them under their street address.
    (street && /\d[号弄]$/.test(street.value) ? street : undefined);
  return { cityName, district, ...metro, schoolDistrict, street, communityName };
}

export function extractHome(text: string, mode: HomeMode): Findings {
  const details = extractDetails(text, mode);
  const findings = { ...details, ...extractPlaces(text, details) };
  return isHomeListing(text, findings) ? findings : {};
}
