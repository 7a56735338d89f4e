import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectListingPhotos } from '../../store/photos/photoSelectors';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoImage } from './PhotoImage';

interface Props {
  listingId: string;
}

/** A listing's photos across the whole width of a padded page. A tap opens the gallery. */
export function PhotoPager({ listingId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useAppSelector(state => selectListingPhotos(state, listingId));
  const [scrolledIndex, setScrolledIndex] = useState(0);
  if (photos.length === 0) return null;

  const currentIndex = Math.min(scrolledIndex, photos.length - 1);
  return (
    <View style={styles.pager}>
      <PhotoCarousel
        photos={photos}
        currentIndex={currentIndex}
        onIndexChange={setScrolledIndex}
        renderPhoto={(photo, index) => (
          <Touchable
            label={t('photos.position', { number: index + 1, total: photos.length })}
            onPress={() => navigation.navigate('PhotoGallery', { listingId, initialIndex: index })}
            style={styles.page}
          >
            <PhotoImage photo={photo} style={styles.page} />
          </Touchable>
        )}
      />
      <View aria-hidden style={styles.counter}>
        <Images size={13} color={colors.text} />
        <AppText variant="small" isNumeric>{`${currentIndex + 1}/${photos.length}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { aspectRatio: 3 / 2, marginHorizontal: -spacing.page, backgroundColor: colors.surface },
  page: { flex: 1 },
  counter: {
    position: 'absolute',
    right: spacing.page,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: spacing.gap,
    paddingVertical: 5,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
