import type { CarValues, CommunityValues, HomeValues } from '../../../common/records/types';

type ListingValues = Omit<HomeValues, 'mode' | 'communityId'> & CarValues;
type StoredValues = ListingValues & Omit<CommunityValues, 'name' | 'cityCode'>;

/** What the server extracts: stored fields, and three that are converted before they are stored. */
export type ExtractedFields = { [Key in keyof StoredValues]?: NonNullable<StoredValues[Key]> } & {
  cityName?: string;
  communityName?: string;
  salePrice?: number;
};

export interface Extraction {
  fields: ExtractedFields;
  spans: Record<string, number[]>;
}

/** What the text import hands to an editor, in stored units. */
export interface ListingPrefill {
  values: Partial<ListingValues>;
  community: Partial<CommunityValues>;
  sourceText: string;
  /** `[start, end]` in `sourceText` of each extracted field. */
  spans: [number, number][];
}
