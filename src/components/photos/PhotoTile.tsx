import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { Photo } from '../../domain/photos/types';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';

interface Props {
  photo: Photo;
  label: string;
  isCover: boolean;
  onPress: () => void;
}

export const PHOTO_TILE_SIZE = 80;

export function PhotoTile({ photo, label, isCover, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Touchable label={label} onPress={onPress} style={styles.tile}>
      <PhotoImage photo={photo} isThumbnail style={styles.image} />
      {isCover && (
        <View style={[styles.badge, { backgroundColor: accent.color }]}>
          <AppText variant="small" color={colors.textOnAccent} numberOfLines={1}>
            {t('photos.cover')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  image: { flex: 1 },
  badge: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderTopRightRadius: radii.tag,
  },
});
