import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountScreen } from '../screens/account/AccountScreen';
import { PaywallScreen } from '../screens/account/PaywallScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SubscriptionScreen } from '../screens/account/SubscriptionScreen';
import { CommunitiesScreen } from '../screens/communities/CommunitiesScreen';
import { CommunityDetailScreen } from '../screens/communities/CommunityDetailScreen';
import { CommunityEditorScreen } from '../screens/communities/CommunityEditorScreen';
import { CommuteMapScreen } from '../screens/commute/CommuteMapScreen';
import { DestinationEditorScreen } from '../screens/commute/DestinationEditorScreen';
import { DestinationsScreen } from '../screens/commute/DestinationsScreen';
import { LocationProposalsScreen } from '../screens/commute/LocationProposalsScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { LoanTermsScreen } from '../screens/costs/LoanTermsScreen';
import { PurchaseTaxTableScreen } from '../screens/costs/PurchaseTaxTableScreen';
import { CsvImportScreen } from '../screens/csv/CsvImportScreen';
import { CsvScreen } from '../screens/csv/CsvScreen';
import { BatchEditScreen } from '../screens/editors/BatchEditScreen';
import { CarEditorScreen } from '../screens/editors/CarEditorScreen';
import { HomeEditorScreen } from '../screens/editors/HomeEditorScreen';
import { ListingDetailScreen } from '../screens/listings/ListingDetailScreen';
import { PhotoGalleryScreen } from '../screens/photos/PhotoGalleryScreen';
import { WeightsScreen } from '../screens/scoring/WeightsScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RecentlyDeletedScreen } from '../screens/settings/RecentlyDeletedScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { WorkspaceDetailScreen } from '../screens/sync/WorkspaceDetailScreen';
import { WorkspacesScreen } from '../screens/sync/WorkspacesScreen';
import { TextImportScreen } from '../screens/textImport/TextImportScreen';
import type { RootRoutes } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

/** From iOS 26 a drag anywhere goes back, which would interrupt a slider, a map or a zoomed photo. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
      <Stack.Screen name="PhotoGallery" component={PhotoGalleryScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="Communities" component={CommunitiesScreen} />
      <Stack.Screen name="CommunityDetail" component={CommunityDetailScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Weights" component={WeightsScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="LoanTerms" component={LoanTermsScreen} />
      <Stack.Screen name="PurchaseTaxTable" component={PurchaseTaxTableScreen} />
      <Stack.Screen name="Destinations" component={DestinationsScreen} />
      <Stack.Screen name="CommuteMap" component={CommuteMapScreen} options={EDGE_SWIPE_ONLY} />
      <Stack.Screen name="LocationProposals" component={LocationProposalsScreen} />
      <Stack.Screen name="Csv" component={CsvScreen} />
      <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Workspaces" component={WorkspacesScreen} />
      <Stack.Screen name="WorkspaceDetail" component={WorkspaceDetailScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="HomeEditor" component={HomeEditorScreen} />
        <Stack.Screen name="CarEditor" component={CarEditorScreen} />
        <Stack.Screen name="BatchEdit" component={BatchEditScreen} />
        <Stack.Screen name="CommunityEditor" component={CommunityEditorScreen} />
        <Stack.Screen name="DestinationEditor" component={DestinationEditorScreen} />
        <Stack.Screen name="TextImport" component={TextImportScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
