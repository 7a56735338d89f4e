import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDevice } from '../../hooks/useDevice';
import { nativeMapFailed } from '../../store/commute/commuteSlice';
import { AppText } from '../ui/AppText';
import { MAP_COLORS } from './mapColors';
import { RouteDiagram } from './RouteDiagram';

interface Props extends ComponentProps<typeof RouteDiagram> {
  style?: StyleProp<ViewStyle>;
}

/** The phone's map where it works, and otherwise the route diagram. */
export function RouteMap({ style, ...mapProps }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { MapView } = useDevice().views;
  const hasNativeMapFailed = useAppSelector(state => state.commute.hasNativeMapFailed);
  const usesNativeMap = MapView !== null && !hasNativeMapFailed;

  return (
    <View style={[styles.map, style]}>
      {usesNativeMap ? (
        <MapView
          {...mapProps}
          style={StyleSheet.absoluteFill}
          onUnavailable={() => dispatch(nativeMapFailed())}
        />
      ) : (
        <RouteDiagram {...mapProps} />
      )}
      {/* A native map has its provider's logo and legal link along the bottom edge. */}
      <View style={[styles.credit, usesNativeMap ? styles.topCredit : styles.bottomCredit]}>
        <AppText
          variant="small"
          color={MAP_COLORS.landmarkText}
          allowFontScaling={false}
          style={styles.creditText}
        >
          {t('commute.map.credit')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: MAP_COLORS.ground },
  credit: {
    position: 'absolute',
    right: 6,
    paddingHorizontal: 5,
    borderRadius: radii.tag,
    backgroundColor: MAP_COLORS.labelFill,
    pointerEvents: 'none',
  },
  topCredit: { top: 6 },
  bottomCredit: { bottom: 6 },
  creditText: { fontSize: 11, fontWeight: '500' },
});
