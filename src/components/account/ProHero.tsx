import Building from 'lucide-react-native/icons/building';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, type Tint } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { CrownTile } from './CrownTile';

const getTileColors = ({ fill, border }: Tint) => ({ backgroundColor: fill, borderColor: border });

/** The paywall's heading: a crown between a home and a car. */
export function ProHero(): ReactElement {
  const { t } = useTranslation();
  const homeAccent = useAccent('buy');
  const carAccent = useAccent('car');
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.tiles}>
        <View style={[styles.sideTile, styles.homeTile, getTileColors(homeAccent)]}>
          <Building size={24} color={homeAccent.color} />
        </View>
        <View
          style={[styles.crown, { boxShadow: `0 8px 36px ${applyOpacity(homeAccent.color, 0.5)}` }]}
        >
          <CrownTile size={72} />
        </View>
        <View style={[styles.sideTile, styles.carTile, getTileColors(carAccent)]}>
          <CarFront size={24} color={carAccent.color} />
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {t('account.paywall.title')}
      </AppText>
      <AppText color={colors.secondaryText} isCentered>
        {t('account.paywall.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, paddingBottom: 6 },
  tiles: { flexDirection: 'row', alignItems: 'flex-end', paddingTop: 8, paddingBottom: 14 },
  crown: { zIndex: 1, borderRadius: 22 },
  sideTile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -5,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  homeTile: { transform: [{ rotate: '-12deg' }] },
  carTile: { transform: [{ rotate: '12deg' }] },
});
