import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '../../hooks/useAccent';
import { joinQuantity, type Quantity } from '../../i18n/formatters';
import { Amount } from '../ui/Amount';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface Props {
  title: string;
  /** Null shows a dash. */
  total: Quantity | null;
  children: ReactNode;
}

const MISSING_TOTAL: Quantity = { value: '—', unit: '' };

/** A headline figure above the lines that explain it. */
export function CostCard({ title, total, children }: Props): ReactElement {
  const accent = useAccent();
  const quantity = total ?? MISSING_TOTAL;
  return (
    <Card>
      <View accessible aria-label={`${title}, ${joinQuantity(quantity)}`} style={styles.header}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <Amount quantity={quantity} variant="title" color={accent.color} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  title: { flexGrow: 1 },
});
