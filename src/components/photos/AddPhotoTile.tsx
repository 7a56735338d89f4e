import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { LIMITS } from '../../../common/limits';
import { colors, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { PHOTO_TILE_SIZE } from './PhotoTile';

interface Props {
  photoCount: number;
  isLoading: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ photoCount, isLoading, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <Touchable
      label={t(isLoading ? 'photos.adding' : 'photos.add')}
      disabled={isLoading || photoCount >= LIMITS.photosPerListing}
      onPress={onPress}
      style={[styles.tile, { borderColor: accent.border, backgroundColor: accent.fill }]}
    >
      {isLoading ? (
        <ActivityIndicator color={accent.color} />
      ) : (
        <Camera size={22} color={accent.color} />
      )}
      <AppText variant="small" color={colors.secondaryText} isNumeric>
        {`${photoCount}/${LIMITS.photosPerListing}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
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
