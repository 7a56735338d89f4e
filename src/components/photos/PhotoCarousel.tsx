import clamp from 'lodash/clamp';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { Photo } from '../../domain/photos/types';

export interface PhotoCarouselHandle {
  scrollToIndex(index: number): void;
}

interface Props {
  ref?: Ref<PhotoCarouselHandle>;
  photos: readonly Photo[];
  currentIndex: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: Photo, index: number) => ReactElement;
}

/** Fills its parent with one photo a page. Only the current page and its neighbours hold an image. */
export function PhotoCarousel({
  ref,
  photos,
  currentIndex,
  isScrollEnabled = true,
  onIndexChange,
  renderPhoto,
}: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });

  const scrollToIndex = (index: number) =>
    scrollRef.current?.scrollTo({ x: index * width, animated: false });
  useImperativeHandle(ref, () => ({ scrollToIndex }));

  const handleScroll = ({ contentOffset }: NativeScrollEvent) => {
    if (width > 0) onIndexChange(clamp(Math.round(contentOffset.x / width), 0, photos.length - 1));
  };

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      style={styles.carousel}
      onLayout={event => setPageSize(event.nativeEvent.layout)}
      onContentSizeChange={() => scrollToIndex(currentIndex)}
      onScroll={event => handleScroll(event.nativeEvent)}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.page, { width, height }]}>
          {Math.abs(index - currentIndex) <= 1 && renderPhoto(photo, index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
  page: { overflow: 'hidden' },
});
