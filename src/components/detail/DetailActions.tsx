import { StackActions, useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LISTING_STATUSES, type ListingStatus } from '../../../common/records/enums';
import type { Listing } from '../../domain/listings/types';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useListingActions } from '../../hooks/listings/useListingActions';
import { useOpenEditor } from '../../hooks/listings/useOpenEditor';
import { saveListingStatus } from '../../store/listings/listingThunks';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';

interface Props {
  listing: Listing;
}

export function DetailActions({ listing }: Props): ReactElement {
  const { id, mode, fields } = listing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openEditor = useOpenEditor();
  const { runAction } = useAsyncAction();
  const { deleteWithUndo, duplicateWithToast } = useListingActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isShortlisted = fields.status === 'shortlisted';

  const toggleStatus = (status: ListingStatus) =>
    runAction(() => dispatch(saveListingStatus(listing, status === fields.status ? null : status)));
  const openDuplicate = async () => {
    const [listingId] = await duplicateWithToast([id]);
    navigation.dispatch(StackActions.replace('ListingDetail', { mode, listingId }));
  };
  const duplicateItem: MenuItem = {
    label: t('list.duplicate'),
    icon: Copy,
    onPress: () => runAction(openDuplicate),
  };
  const deleteItem: MenuItem = {
    label: t('common.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => runAction(() => deleteWithUndo([id]).then(() => navigation.goBack())),
  };

  return (
    <>
      <IconButton
        label={t(isShortlisted ? 'detail.removeFromShortlist' : 'detail.addToShortlist')}
        icon={Heart}
        isActive={isShortlisted}
        onPress={() => toggleStatus('shortlisted')}
      />
      <IconButton
        label={t('list.compare')}
        icon={Columns3}
        onPress={() => navigation.navigate('Compare', { mode, listingIds: [id] })}
      />
      <IconButton
        label={t('common.edit')}
        icon={Pencil}
        onPress={() => openEditor(mode, { listingId: id })}
      />
      <IconButton label={t('common.more')} icon={Ellipsis} onPress={() => setIsMenuVisible(true)} />
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('fields.status')}
        items={mode === 'car' ? [duplicateItem, deleteItem] : [deleteItem]}
        onClose={() => setIsMenuVisible(false)}
      >
        <ChipGroup
          label={t('fields.status')}
          options={LISTING_STATUSES.map(value => ({ value, label: t(`options.status.${value}`) }))}
          selection={fields.status ?? null}
          onSelect={toggleStatus}
        />
      </MenuSheet>
    </>
  );
}
