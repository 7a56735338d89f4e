import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAccent } from '../../hooks/useAccent';
import { AppText } from './AppText';

interface Props {
  title: string;
}

export function SectionTitle({ title }: Props): ReactElement {
  const accent = useAccent();
  return (
    <AppText role="heading" variant="overline" color={accent.color} style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 4, paddingHorizontal: 4 },
});
