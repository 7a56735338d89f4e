import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlanCard } from '../../components/account/PlanCard';
import { PreferenceRows } from '../../components/settings/PreferenceRows';
import { SyncStatusLine } from '../../components/sync/SyncStatusLine';
import { AppText } from '../../components/ui/AppText';
import { Panel } from '../../components/ui/Panel';
import { Row } from '../../components/ui/Row';
import { TabHeader } from '../../components/ui/TabHeader';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useTabBarLayout } from '../../hooks/useTabBarLayout';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { formatNumber } from '../../i18n/formatters';
import { selectAccount } from '../../store/account/accountSlice';
import { selectDeletedListings } from '../../store/listings/deletedListingSelectors';
import { selectCommunities } from '../../store/records/recordSelectors';
import { selectActiveWorkspace } from '../../store/workspaces/workspacesSlice';

function formatCount(count: number): string | undefined {
  return count > 0 ? formatNumber(count) : undefined;
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accent = useAccent();
  const insets = useSafeAreaInsets();
  const { contentInset } = useTabBarLayout();
  const account = useAppSelector(selectAccount);
  const workspace = useAppSelector(selectActiveWorkspace);
  const getWorkspaceName = useWorkspaceName();
  const communityCount = useAppSelector(state => selectCommunities(state).length);
  const deletedCount = useAppSelector(state => selectDeletedListings(state).length);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <TabHeader
        title={t('common.settings')}
        overline={
          <AppText variant="overline" color={accent.color}>
            {t('common.appName')}
          </AppText>
        }
      />
      <ScrollView
        // Touches in the city sheet pass through this view, which would take the first to hide the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: contentInset }]}
      >
        <PlanCard />
        <SyncStatusLine />
        <Panel title={t('settings.syncSection')}>
          <Row
            icon={Users}
            label={t('settings.workspaces')}
            value={workspace && getWorkspaceName(workspace)}
            onPress={() => navigation.navigate('Workspaces')}
          />
          <Row
            icon={UserRound}
            label={t('settings.account')}
            value={account?.email ?? t('settings.signedOut')}
            onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
          />
        </Panel>
        <PreferenceRows />
        <Panel title={t('settings.dataSection')}>
          <Row
            icon={FileSpreadsheet}
            label={t('settings.csv')}
            onPress={() => navigation.navigate('Csv')}
          />
          <Row
            icon={Building}
            label={t('settings.communities')}
            value={formatCount(communityCount)}
            onPress={() => navigation.navigate('Communities')}
          />
          <Row
            icon={Trash}
            label={t('settings.recentlyDeleted')}
            value={formatCount(deletedCount)}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Panel>
        <Panel title={t('settings.aboutSection')}>
          <Row
            icon={ShieldCheck}
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon={Info}
            label={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </Panel>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 12, paddingHorizontal: spacing.page },
});
