import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, createTint, radii, spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import { selectSyncProgress } from '../../store/sync/syncSelectors';
import { syncNow } from '../../store/sync/syncThunks';
import { selectActiveWorkspaceId } from '../../store/workspaces/workspacesSlice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';

/** What the status means, and the step that moves it on. */
export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const { status, icon: Icon, color = colors.text, title } = useSyncSummary();
  const progress = useAppSelector(selectSyncProgress);
  const error = useAppSelector(state => state.sync.failure?.error);
  const workspaceId = useAppSelector(selectActiveWorkspaceId);
  const tint = createTint(color);

  const renderAction = () => {
    switch (status) {
      case 'signedOut':
        return <Button label={t('sync.signIn')} onPress={() => navigation.navigate('SignIn')} />;
      case 'lapsed':
        return <Button label={t('sync.renew')} onPress={() => navigation.navigate('Paywall')} />;
      case 'readOnly':
        return <Button label={t('sync.exportCsv')} onPress={() => navigation.navigate('Csv')} />;
      case 'local':
      case 'otherAccount':
        return (
          <Button
            label={t('sync.details.manage')}
            variant="secondary"
            onPress={() => navigation.navigate('WorkspaceDetail', { workspaceId })}
          />
        );
      case 'refused':
        return null;
      default:
        return progress ? null : (
          <Button
            label={t('sync.syncNow')}
            variant="secondary"
            isLoading={isRunning}
            onPress={() => runAction(() => dispatch(syncNow()))}
          />
        );
    }
  };

  return (
    <Card style={styles.card}>
      <View style={[styles.iconTile, { backgroundColor: tint.fill, borderColor: tint.border }]}>
        <Icon size={28} color={color} />
      </View>
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {status === 'failed' ? getErrorMessage(error, t) : t(`sync.explanation.${status}`)}
        </AppText>
      </View>
      {!!progress?.totalCount && (
        <ProgressBar label={title} fraction={progress.completedCount / progress.totalCount} />
      )}
      {renderAction()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.card, paddingTop: 22 },
  iconTile: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  texts: { gap: 4 },
});
