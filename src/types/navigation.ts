import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HomeMode, Mode } from '../../common/records/enums';
import type { ListingPrefill } from '../domain/textImport/types';

export type TabRoutes = Record<Mode | 'settings', undefined>;

/** One editor creates and edits, chosen by the optional id. */
interface EditorParams {
  listingId?: string;
  prefill?: ListingPrefill;
  /** The field to scroll to, by its stored name. */
  focusField?: string;
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ListingDetail: { mode: Mode; listingId: string };
  HomeEditor: EditorParams & { mode: HomeMode };
  CarEditor: EditorParams | undefined;
  BatchEdit: { mode: Mode; listingIds: string[] };
  PhotoGallery: { listingId: string; initialIndex: number };
  Communities: undefined;
  CommunityDetail: { communityId: string; mode?: HomeMode };
  CommunityEditor: { communityId: string; mode?: HomeMode };
  Compare: { mode: Mode; listingIds: string[] };
  Weights: { mode: Mode };
  LoanTerms: { listingId?: string } | undefined;
  PurchaseTaxTable: undefined;
  Destinations: { mode?: HomeMode } | undefined;
  DestinationEditor: { destinationId?: string; mode?: HomeMode } | undefined;
  CommuteMap: { communityId: string; mode?: HomeMode };
  LocationProposals: { mode?: HomeMode } | undefined;
  TextImport: { mode: Mode };
  Csv: undefined;
  CsvImport: { mode: Mode };
  RecentlyDeleted: undefined;
  Appearance: undefined;
  Privacy: undefined;
  About: undefined;
  SignIn: undefined;
  Account: undefined;
  Paywall: undefined;
  Subscription: undefined;
  Workspaces: undefined;
  WorkspaceDetail: { workspaceId: string };
  SyncStatus: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
