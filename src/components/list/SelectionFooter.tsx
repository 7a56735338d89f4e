import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../domain/compare/compareRows';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useListingActions } from '../../hooks/listings/useListingActions';
import type { ListingSelection } from '../../hooks/listings/useListingSelection';
import { CopyToWorkspaceSheet } from '../sync/CopyToWorkspaceSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { showToast } from '../ui/ToastHost';
import { Touchable } from '../ui/Touchable';

interface Props {
  mode: Mode;
  selection: ListingSelection;
}

export function SelectionFooter({
  mode,
  selection: { selectedListings, endSelection },
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction, isRunning } = useAsyncAction();
  const { deleteWithUndo, duplicateWithToast } = useListingActions();
  const [isCopying, setIsCopying] = useState(false);
  const hasOtherWorkspace = useAppSelector(state => state.workspaces.workspaces.length > 1);
  const listingIds = selectedListings.map(listing => listing.id);
  const count = listingIds.length;

  const openBatchEdit = () => {
    navigation.navigate('BatchEdit', { mode, listingIds });
    endSelection();
  };
  const openComparison = () => {
    if (count >= MIN_COMPARED_COUNT && count <= MAX_COMPARED_COUNT) {
      navigation.navigate('Compare', { mode, listingIds });
    } else {
      showToast({
        tone: 'info',
        message: t('list.compareRange', { min: MIN_COMPARED_COUNT, max: MAX_COMPARED_COUNT }),
      });
    }
  };
  const renderAction = (
    label: string,
    Icon: LucideIcon,
    onPress: () => void,
    color: string = colors.secondaryText,
  ) => (
    <Touchable
      label={label}
      disabled={count === 0 || isRunning}
      onPress={onPress}
      style={styles.action}
    >
      <Icon size={20} color={color} />
      <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <Footer>
      <View style={styles.actions}>
        {renderAction(t('common.edit'), Pencil, openBatchEdit)}
        {mode === 'car' &&
          renderAction(t('list.duplicate'), Copy, () =>
            runAction(() => duplicateWithToast(listingIds).then(endSelection)),
          )}
        {hasOtherWorkspace &&
          renderAction(t('list.copyTo'), FolderOutput, () => setIsCopying(true))}
        {renderAction(
          t('common.delete'),
          Trash,
          () => runAction(() => deleteWithUndo(listingIds).then(endSelection)),
          colors.danger,
        )}
        <Button
          label={t('list.compare')}
          icon={mode === 'car' && hasOtherWorkspace ? undefined : Columns3}
          isLoading={isRunning}
          onPress={openComparison}
          style={styles.compareButton}
        />
      </View>
      {isCopying && (
        <CopyToWorkspaceSheet
          listingIds={listingIds}
          onCopied={endSelection}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  // One flat row: Yoga would give all of the width to a nested row of growing children.
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
  action: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
  },
  compareButton: { flexGrow: 3, flexShrink: 1, marginLeft: spacing.gap },
});
