import type { Mode } from '../../../common/records/enums';
import { FIELD_RULES, type FieldRule } from '../../../common/records/fieldRules';
import type { CarValues, CommunityValues, HomeValues } from '../../../common/records/types';
import type { Finding } from './text/findings';

const { community, home, car } = FIELD_RULES;

function pickRules<Rules, Key extends keyof Rules>(rules: Rules, keys: Key[]): Pick<Rules, Key> {
  return Object.fromEntries(keys.map(key => [key, rules[key]])) as Pick<Rules, Key>;
}

// prettier-ignore
const HOME_RULES = {
  cityName: community.district,
  communityName: community.name,
  ...pickRules(community, [
    'district', 'street', 'metroStation', 'metroLine', 'metroDistanceM', 'schoolDistrict', 'buildYear',
  ]),
  ...pickRules(home, [
    'layoutRooms', 'layoutHalls', 'layoutBathrooms', 'areaSqm', 'floor', 'floorLevel', 'totalFloors',
    'orientation', 'price', 'originalPrice', 'decoration', 'hasElevator', 'platform', 'listingNo',
    'agent', 'agentPhone', 'sourceUrl',
  ]),
};

// prettier-ignore
const RULES_BY_MODE = {
  buy: { ...HOME_RULES, ...pickRules(home, ['taxFee', 'ownershipYears', 'isSellersOnlyHome']) },
  rent: { ...HOME_RULES, ...pickRules(home, ['rentalType', 'depositMonths', 'paymentMonths']) },
  car: {
    salePrice: car.guidePrice,
    ...pickRules(car, [
      'brand', 'series', 'trim', 'powerType', 'colour', 'modelYear', 'isUsed', 'mileageKm', 'guidePrice',
      'discount', 'powerKw', 'accel0to100', 'rangeKm', 'dealer', 'insurance', 'plateFee',
      'downPaymentPct', 'loanYears', 'annualRatePct', 'loanRateType', 'sourceUrl',
    ]),
  },
};

/** The rule of every field that an import can return: the rule of the stored field that it fills. */
export const IMPORT_RULES = { ...RULES_BY_MODE.buy, ...RULES_BY_MODE.rent, ...RULES_BY_MODE.car };

export type ImportKey = keyof typeof IMPORT_RULES;

type StoredValues = CommunityValues & HomeValues & CarValues;
type ImportOnlyValues = { cityName: string; communityName: string; salePrice: number };

export type ImportValues = {
  [Key in ImportKey]: NonNullable<(StoredValues & ImportOnlyValues)[Key]>;
};

/** What an extractor returns. A field that the text does not state is absent or undefined. */
export type Findings = { [Key in ImportKey]?: Finding<ImportValues[Key]> };

export function getImportRules(mode: Mode): [ImportKey, FieldRule][] {
  return Object.entries(RULES_BY_MODE[mode]) as [ImportKey, FieldRule][];
}
