import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Photo } from '../../domain/photos/types';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';

interface Props {
  photos: readonly Photo[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

const THUMBNAIL_SIZE = 56;

export function GalleryThumbnails({ photos, currentIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const center =
      spacing.page + currentIndex * (THUMBNAIL_SIZE + spacing.tightGap) + THUMBNAIL_SIZE / 2;
    if (width > 0) scrollRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
  }, [currentIndex, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('photos.show', { number: index + 1 })}
          aria-selected={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === currentIndex ? styles.current : styles.other]}
        >
          <PhotoImage photo={photo} isThumbnail style={styles.image} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.tightGap, padding: spacing.page },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: 13,
  },
  current: { borderColor: colors.text },
  other: { borderColor: colors.transparent, opacity: 0.6 },
  image: { flex: 1, borderRadius: 9 },
});
