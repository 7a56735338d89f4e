import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';

interface Props {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function SignInHeading({ icon: Icon, title, children }: Props): ReactElement {
  const accent = useAccent();
  return (
    <View style={styles.heading}>
      <View style={[styles.iconTile, { backgroundColor: accent.fill, borderColor: accent.border }]}>
        <Icon size={24} color={accent.color} />
      </View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color={colors.secondaryText}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingVertical: 10 },
  iconTile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 10,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
