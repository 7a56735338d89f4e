import Maximize from 'lucide-react-native/icons/maximize';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Photo } from '../../domain/photos/types';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { PhotoGallery } from './PhotoGallery';

interface Props {
  isVisible: boolean;
  photos: readonly Photo[];
  index: number;
  onSetCover: (photo: Photo) => void;
  onRemove: (photo: Photo) => void;
  onClose: () => void;
}

/** The actions on one photo of an editor. Its gallery is a modal, as the photos may be unsaved. */
export function PhotoMenu({
  isVisible,
  photos,
  index,
  onSetCover,
  onRemove,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const closeGallery = () => setIsGalleryOpen(false);
  const photo = photos[index];

  const items: MenuItem[] = [
    { label: t('photos.view'), icon: Maximize, onPress: () => setIsGalleryOpen(true) },
    ...(index > 0
      ? [{ label: t('photos.setCover'), icon: Star, onPress: () => onSetCover(photo) }]
      : []),
    { label: t('photos.remove'), icon: Trash, isDestructive: true, onPress: () => onRemove(photo) },
  ];

  return (
    <>
      <MenuSheet
        isVisible={isVisible}
        title={t('photos.position', { number: index + 1, total: photos.length })}
        items={items}
        onClose={onClose}
      />
      {isGalleryOpen && (
        <Modal animationType="fade" onRequestClose={closeGallery}>
          <GestureHandlerRootView>
            <PhotoGallery photos={photos} initialIndex={index} onClose={closeGallery} />
          </GestureHandlerRootView>
        </Modal>
      )}
    </>
  );
}
