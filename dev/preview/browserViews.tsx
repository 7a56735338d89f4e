import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Image, View, type ImageStyle, type ViewStyle } from 'react-native';

import { ConfirmSheet } from '../../src/components/ui/ConfirmSheet';
import type {
  BlurViewProps,
  DatePickerProps,
  DeviceViews,
  GradientViewProps,
  PhotoViewProps,
} from '../../src/device/types';

const BLUR_STYLE = { backdropFilter: 'blur(20px)' } as ViewStyle;
const DATE_INPUT_STYLE = { padding: 12, fontSize: 17 };

function GradientView({
  colors,
  start = { x: 0, y: 0 },
  end = { x: 0, y: 1 },
  style,
  children,
}: GradientViewProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]}>{children}</View>;
}

function BlurView({ style }: BlurViewProps): ReactElement {
  return <View style={[style, BLUR_STYLE]} />;
}

function PhotoView({ uri, resizeMode, style, onError }: PhotoViewProps): ReactElement {
  return (
    <Image source={{ uri }} resizeMode={resizeMode} style={style as ImageStyle} onError={onError} />
  );
}

function DatePicker({
  isVisible,
  date,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [typedDate, setTypedDate] = useState('');
  const dateText = typedDate || format(date, 'yyyy-MM-dd');
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title=""
      confirmLabel={confirmLabel}
      cancelLabel={cancelLabel}
      onConfirm={() => onConfirm(parseISO(dateText))}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label="Date"
        value={dateText}
        onChange={event => setTypedDate(event.target.value)}
        style={DATE_INPUT_STYLE}
      />
    </ConfirmSheet>
  );
}

/** The preview has no map, like a phone without a map provider, so the app draws its route diagram. */
export const browserViews: DeviceViews = {
  GradientView,
  BlurView,
  PhotoView,
  DatePicker,
  MapView: null,
};
