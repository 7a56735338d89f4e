import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/theme';
import type { Photo } from '../../domain/photos/types';
import { ScreenHeader } from '../ui/ScreenHeader';
import { GalleryThumbnails } from './GalleryThumbnails';
import { PhotoCarousel, type PhotoCarouselHandle } from './PhotoCarousel';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos: swipe to page, pinch or double-tap to zoom. */
export function PhotoGallery({ photos, initialIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const carouselRef = useRef<PhotoCarouselHandle>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  // A new key remounts the pages, which resets the zoom of the photo that a thumbnail jumps from.
  const [jumpCount, setJumpCount] = useState(0);
  const currentIndex = Math.min(scrolledIndex, photos.length - 1);

  const jumpToIndex = (index: number) => {
    setIsZoomed(false);
    setJumpCount(jumpCount + 1);
    setScrolledIndex(index);
    carouselRef.current?.scrollToIndex(index);
  };

  return (
    <View style={[styles.gallery, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScreenHeader
        title={`${currentIndex + 1} / ${photos.length}`}
        exitKind="close"
        onExit={onClose}
      />
      <PhotoCarousel
        ref={carouselRef}
        photos={photos}
        currentIndex={currentIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setScrolledIndex}
        renderPhoto={(photo, index) => (
          <ZoomablePhoto
            key={jumpCount}
            photo={photo}
            label={t('photos.position', { number: index + 1, total: photos.length })}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      {photos.length > 1 && (
        <GalleryThumbnails photos={photos} currentIndex={currentIndex} onSelect={jumpToIndex} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: colors.background },
});
