import type { HomeMode } from '../../../common/records/enums';
import type { CommunityValues, RecordFields } from '../../../common/records/types';

/** A home joined with what it shares with the other homes of its community. */
export interface HomeListing {
  type: 'home';
  id: string;
  mode: HomeMode;
  fields: RecordFields<'home'>;
  community: CommunityValues;
  /** Typed or routed minutes by destination id. A destination without a result is absent. */
  commuteMinutes: Readonly<Record<string, number>>;
}

export interface CarListing {
  type: 'car';
  id: string;
  mode: 'car';
  fields: RecordFields<'car'>;
}

/** A listing keeps its object identity until its data changes, so it can key a WeakMap cache. */
export type Listing = HomeListing | CarListing;
