import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { joinParts } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { FirstSyncCard } from './FirstSyncCard';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';

const LINE_HEIGHT = 28;

/** The active workspace's sync status. A local notebook shows at most the first-sync question. */
export function SyncStatusLine(): ReactElement {
  const navigation = useNavigation();
  const { status, icon: Icon, color = colors.secondaryText, title, detail } = useSyncSummary();
  if (status === 'local') return <FirstSyncCard />;

  const text = joinParts([title, detail]);
  return (
    <Touchable
      label={text}
      hitSlop={(MIN_TOUCH_SIZE - LINE_HEIGHT) / 2}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.line}
    >
      <Icon size={15} color={color} />
      <AppText
        variant="small"
        color={status === 'refused' ? color : colors.secondaryText}
        style={styles.text}
      >
        {text}
      </AppText>
      <ChevronRight size={14} color={colors.placeholderText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: 4,
  },
  text: { flexShrink: 1 },
});
