import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../common/limits';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { PHOTO_TILE_SIZE } from './PhotoTile';

interface Props {
  photoCount: number;
  isLoading: boolean;
  onPress: () => void;
}

/** Until the first photo, it fills the row and explains itself. */
export function AddPhotoTile({ photoCount, isLoading, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const label = t(isLoading ? 'photos.adding' : 'photos.add');
  const isFirst = photoCount === 0;
  return (
    <Touchable
      label={label}
      disabled={isLoading || photoCount >= LIMITS.photosPerListing}
      onPress={onPress}
      style={isFirst && styles.row}
    >
      <View style={[styles.tile, { borderColor: accent.border, backgroundColor: accent.fill }]}>
        {isLoading ? (
          <ActivityIndicator color={accent.color} />
        ) : (
          <Camera size={22} color={accent.color} />
        )}
        <AppText variant="small" color={colors.secondaryText} isNumeric>
          {`${photoCount}/${LIMITS.photosPerListing}`}
        </AppText>
      </View>
      {isFirst && (
        <View style={styles.description}>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {t('photos.emptyHint')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1, gap: 2, paddingHorizontal: spacing.card },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.button,
  },
});
