import type { Mode } from '../../../../common/records/enums';

export interface Requirement {
  /** The stored field that every row needs. */
  fieldKey: string;
  /** The fields of the columns that can provide it. */
  sourceKeys: readonly string[];
}

const HOME_REQUIREMENTS: readonly Requirement[] = [
  { fieldKey: 'communityName', sourceKeys: ['communityName', 'location', 'title', 'details'] },
  { fieldKey: 'price', sourceKeys: ['price'] },
  { fieldKey: 'areaSqm', sourceKeys: ['areaSqm', 'details'] },
];

/** A car's brand is not among them, because the catalog can supply it from the series. */
export const REQUIREMENTS: Record<Mode, readonly Requirement[]> = {
  buy: HOME_REQUIREMENTS,
  rent: HOME_REQUIREMENTS,
  car: [
    { fieldKey: 'series', sourceKeys: ['series', 'carName'] },
    { fieldKey: 'guidePrice', sourceKeys: ['guidePrice', 'salePrice'] },
  ],
};

/** The required fields that none of `fieldKeys` can provide. */
export function findMissingFields(mode: Mode, fieldKeys: readonly (string | null)[]): string[] {
  return REQUIREMENTS[mode]
    .filter(({ sourceKeys }) => !sourceKeys.some(key => fieldKeys.includes(key)))
    .map(({ fieldKey }) => fieldKey);
}
