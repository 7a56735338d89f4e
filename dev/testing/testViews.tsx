import { Button, Image, View } from 'react-native';

import type { DeviceViews } from '../../src/device/types';

export const testViews: DeviceViews = {
  GradientView: ({ style, children }) => <View style={style}>{children}</View>,
  BlurView: () => null,
  PhotoView: ({ uri, onError }) => <Image testID="photo" source={{ uri }} onError={onError} />,
  DatePicker: ({ isVisible, date, confirmLabel, onConfirm }) =>
    isVisible ? <Button title={confirmLabel} onPress={() => onConfirm(date)} /> : null,
  MapView: null,
};
