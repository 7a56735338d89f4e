import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { Photo } from '../../domain/photos/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDevice } from '../../hooks/useDevice';
import { getPhotoUri } from '../../services/photos/photoStorage';
import { AppText } from '../ui/AppText';

interface Props {
  photo: Photo;
  resizeMode?: 'cover' | 'contain';
  /** Omits the text that explains a missing file. */
  isThumbnail?: boolean;
  /** Replaces the placeholder of a missing file. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({
  photo,
  resizeMode = 'cover',
  isThumbnail,
  fallback,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { photoFiles, views } = useDevice();
  const downloadCount = useAppSelector(state => state.photos.downloadCount);
  // A list reuses this component for other photos, and a download can supply the missing file.
  const attempt = `${photo.id}:${downloadCount}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);

  if (failedAttempt !== attempt) {
    const uri = getPhotoUri(photoFiles, photo);
    return (
      <views.PhotoView
        uri={uri}
        resizeMode={resizeMode}
        style={style}
        onError={() => setFailedAttempt(attempt)}
      />
    );
  }
  if (fallback) return <>{fallback}</>;
  return (
    <View style={[styles.placeholder, style]}>
      <ImageOff size={isThumbnail ? 20 : 32} color={colors.placeholderText} />
      {!isThumbnail && (
        <AppText variant="caption" color={colors.secondaryText} isCentered>
          {t('photos.missing')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    backgroundColor: colors.surface,
  },
});
