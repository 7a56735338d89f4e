import type { Mode } from '../../../../common/records/enums';
import type { Language } from '../../../types/language';
import { CAR_NAME_FIELDS, CAR_SPECIFICATION_FIELDS } from './carFields';
import { CAR_COST_FIELDS, CAR_PRICE_FIELDS } from './carPriceFields';
import { COMMUNITY_FIELDS, COMMUNITY_NAME_FIELD } from './communityFields';
import { FLOOR_FIELDS } from './floorFields';
import { DESCRIPTION_FIELDS, FEATURE_FIELDS, SIZE_FIELDS, SOURCE_FIELDS } from './homeFields';
import {
  RENT_PRICE_FIELDS,
  RENT_TERM_FIELDS,
  SALE_PRICE_FIELDS,
  SALE_TERM_FIELDS,
} from './homePriceFields';
import { LISTING_FIELDS } from './listingFields';
import { createLabel, type CsvField } from './types';

/** The header of an export's last column, which names the mode and marks the file as our own. */
export const MODE_HEADER = createLabel('住行记分类', 'Zhuxing mode');

function listHomeFields(priceFields: readonly CsvField[]): CsvField[] {
  return [
    COMMUNITY_NAME_FIELD,
    ...priceFields,
    ...SIZE_FIELDS,
    ...FLOOR_FIELDS,
    ...FEATURE_FIELDS,
    ...COMMUNITY_FIELDS,
    ...SALE_TERM_FIELDS,
    ...RENT_TERM_FIELDS,
    ...SOURCE_FIELDS,
    ...DESCRIPTION_FIELDS,
    ...LISTING_FIELDS,
  ];
}

/** In the order of the export's columns. */
export const MODE_FIELDS: Record<Mode, readonly CsvField[]> = {
  buy: listHomeFields(SALE_PRICE_FIELDS),
  rent: listHomeFields(RENT_PRICE_FIELDS),
  car: [
    ...CAR_NAME_FIELDS,
    ...CAR_PRICE_FIELDS,
    ...CAR_SPECIFICATION_FIELDS,
    ...CAR_COST_FIELDS,
    ...LISTING_FIELDS,
  ],
};

export function findField(mode: Mode, key: string | null): CsvField | undefined {
  return MODE_FIELDS[mode].find(field => field.key === key);
}

export function isUsualInMode(field: CsvField, mode: Mode): boolean {
  return field.modes?.includes(mode) ?? true;
}

export function getExportHeader({ label, exportUnit }: CsvField, language: Language): string {
  if (!exportUnit) return label[language];
  return `${label[language]}${language === 'en' ? ' ' : ''}(${exportUnit[language]})`;
}
