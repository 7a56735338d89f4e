import without from 'lodash/without';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Photo } from '../../domain/photos/types';
import { usePhotoImport } from '../../hooks/photos/usePhotoImport';
import { useAppDispatch } from '../../hooks/storeHooks';
import { discardUnsavedPhotos } from '../../store/photos/photoThunks';
import { MenuSheet } from '../ui/MenuSheet';
import { Panel } from '../ui/Panel';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoMenu } from './PhotoMenu';
import { PhotoProblemNotice } from './PhotoProblemNotice';
import { PhotoTile } from './PhotoTile';

interface Props {
  /** The first is the cover. */
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  /** Reports whether picked photos are still on their way to `onChange`. */
  onImportingChange?: (isImporting: boolean) => void;
}

/** An editor's photos. It changes no record: the editor passes the result to `saveWithPhotos`. */
export function PhotoStrip({ photos, onChange, onImportingChange }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const [openMenu, setOpenMenu] = useState<'source' | 'photo' | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const hasAppendedPhotos = useRef(false);
  const { addPhotos, isImporting, source, problems } = usePhotoImport(photos, allPhotos => {
    hasAppendedPhotos.current = photos.length > 0;
    onChange(allPhotos);
  });

  useEffect(() => onImportingChange?.(isImporting), [isImporting, onImportingChange]);

  const revealAppendedPhotos = () => {
    if (hasAppendedPhotos.current) scrollRef.current?.scrollToEnd();
    hasAppendedPhotos.current = false;
  };
  const openPhotoMenu = (index: number) => {
    setSelectedIndex(index);
    setOpenMenu('photo');
  };
  const setCover = (photo: Photo) => {
    onChange([photo, ...without(photos, photo)]);
    scrollRef.current?.scrollTo({ x: 0 });
  };
  const removePhoto = (photo: Photo) => {
    onChange(without(photos, photo));
    dispatch(discardUnsavedPhotos([photo]));
  };
  const sourceItems = [
    { label: t('photos.takePhoto'), icon: Camera, onPress: () => addPhotos('camera') },
    { label: t('photos.chooseFromLibrary'), icon: Images, onPress: () => addPhotos('library') },
  ];

  return (
    <View style={styles.section}>
      <Panel title={t('photos.title')} footnote={photos.length > 0 ? t('photos.hint') : undefined}>
        <View style={styles.row}>
          <AddPhotoTile
            photoCount={photos.length}
            isLoading={isImporting}
            onPress={() => setOpenMenu('source')}
          />
          {photos.length > 0 && (
            <ScrollView
              ref={scrollRef}
              horizontal
              keyboardShouldPersistTaps="handled"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.tiles}
              onContentSizeChange={revealAppendedPhotos}
            >
              {photos.map((photo, index) => (
                <PhotoTile
                  key={photo.id}
                  photo={photo}
                  label={t('photos.position', { number: index + 1, total: photos.length })}
                  isCover={index === 0}
                  onPress={() => openPhotoMenu(index)}
                />
              ))}
            </ScrollView>
          )}
        </View>
      </Panel>
      {problems.map(problem => (
        <PhotoProblemNotice key={problem} problem={problem} source={source} />
      ))}
      <MenuSheet
        isVisible={openMenu === 'source'}
        title={t('photos.add')}
        items={sourceItems}
        onClose={() => setOpenMenu(null)}
      />
      <PhotoMenu
        isVisible={openMenu === 'photo'}
        photos={photos}
        index={selectedIndex}
        onSetCover={setCover}
        onRemove={removePhoto}
        onClose={() => setOpenMenu(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: spacing.card,
    paddingLeft: spacing.card,
  },
  tiles: { gap: 8, paddingRight: spacing.card },
});
