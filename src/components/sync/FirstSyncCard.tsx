import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProAction } from '../../hooks/account/useProAction';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { selectIsFirstSyncOffered } from '../../store/sync/syncSelectors';
import { selectActiveWorkspace } from '../../store/workspaces/workspacesSlice';
import { createWorkspace, declineSync } from '../../store/workspaces/workspaceThunks';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** Asks once, inline, before anything on this phone is uploaded. */
export function FirstSyncCard(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accent = useAccent();
  const getName = useWorkspaceName();
  const workspace = useAppSelector(selectActiveWorkspace);
  const isOffered = useAppSelector(selectIsFirstSyncOffered);
  const upload = useProAction();
  const decline = useAsyncAction();
  if (!isOffered || !workspace) return null;

  return (
    <Card style={{ backgroundColor: accent.fill, borderColor: accent.border }}>
      <View style={styles.row}>
        <CloudUpload size={20} color={accent.color} />
        <AppText role="heading" variant="strong" style={styles.item}>
          {t('sync.firstSync.title')}
        </AppText>
      </View>
      <AppText variant="caption" color={colors.secondaryText}>
        {t('sync.firstSync.message')}
      </AppText>
      <View style={styles.row}>
        <Button
          label={t('sync.firstSync.decline')}
          variant="secondary"
          isDisabled={upload.isRunning}
          onPress={() => decline.runAction(() => dispatch(declineSync(workspace.id)))}
          style={styles.item}
        />
        <Button
          label={t('sync.firstSync.accept')}
          isLoading={upload.isRunning}
          onPress={() =>
            upload.runAction(() => dispatch(createWorkspace(workspace.id, getName(workspace))))
          }
          style={styles.item}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  item: { flexGrow: 1, flexShrink: 1 },
});
