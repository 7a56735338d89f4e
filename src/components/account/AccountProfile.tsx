import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';

interface Props {
  email: string;
}

/** Lets a long address wrap before its domain, and not inside a word. */
const ZERO_WIDTH_SPACE = '\u200B';

export function AccountProfile({ email }: Props): ReactElement {
  const accent = useAccent();
  return (
    <View style={styles.profile}>
      <View
        aria-hidden
        style={[styles.avatar, { backgroundColor: accent.fill, borderColor: accent.border }]}
      >
        <AppText variant="display" color={accent.color}>
          {email[0].toUpperCase()}
        </AppText>
      </View>
      <AppText variant="heading" isCentered style={styles.email}>
        {email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: 12, paddingVertical: 16 },
  avatar: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
  email: { alignSelf: 'stretch' },
});
