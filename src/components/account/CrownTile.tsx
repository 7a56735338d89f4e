import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';

interface Props {
  size: number;
  isMuted?: boolean;
}

export function CrownTile({ size, isMuted = false }: Props): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        isMuted && styles.mutedTile,
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Crown size={size * 0.52} color={isMuted ? colors.text : colors.textOnAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.text },
  mutedTile: { backgroundColor: colors.strongBorder },
});
