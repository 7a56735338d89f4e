import FastImage from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { PhotoViewProps } from '../../types';

export function NativePhotoView({ uri, resizeMode, style, onError }: PhotoViewProps): ReactElement {
  // On iOS, FastImage decodes a photo at full size, about 48 MB for 12 megapixels. Only the zoomable
  // gallery needs that; React Native's own Image decodes at the size of the view.
  const usesSystemImage = Platform.OS === 'ios' && resizeMode === 'cover';
  return (
    <View style={[styles.frame, style]}>
      <FastImage
        source={{ uri }}
        resizeMode={resizeMode}
        fallback={usesSystemImage}
        style={styles.image}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { flex: 1 },
});
