import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, createTint, radii } from '../../constants/theme';
import { MARKER_RADII, type PositionedMarker } from '../../domain/commute/diagramLayout';
import { createSquareAround, type Rectangle } from '../../domain/commute/labelLayout';
import { AppText } from '../ui/AppText';
import { MAP_COLORS } from './mapColors';

interface Props {
  marker: PositionedMarker;
}

const ICONS = { home: House, pin: MapPin, dot: null };

function getFrameStyle({ x, y, width, height }: Rectangle) {
  return { left: x, top: y, width, height };
}

export function DiagramMarkerView({ marker }: Props): ReactElement {
  const { kind, position, labelFrame, label, detail, color } = marker;
  const Icon = ICONS[kind];
  return (
    <>
      <View
        style={[
          styles.symbol,
          getFrameStyle(createSquareAround(position, MARKER_RADII[kind])),
          { backgroundColor: color },
        ]}
      >
        {Icon && <Icon size={15} strokeWidth={2.4} color={colors.textOnAccent} />}
      </View>
      {labelFrame && (
        <View
          style={[
            styles.label,
            getFrameStyle(labelFrame),
            { borderColor: createTint(color).border },
          ]}
        >
          {/* The layout has reserved a fixed size. The same text is in the rows, where it scales. */}
          <AppText variant="small" numberOfLines={1} allowFontScaling={false} style={styles.name}>
            {label}
          </AppText>
          {!!detail && (
            <AppText variant="small" color={color} allowFontScaling={false}>
              {detail}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  symbol: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: MAP_COLORS.ground,
  },
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    backgroundColor: MAP_COLORS.labelFill,
  },
  name: { flexShrink: 1 },
});
