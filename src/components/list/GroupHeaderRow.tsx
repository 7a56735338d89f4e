import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { GroupHeader } from '../../domain/listings/grouping';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Props {
  header: GroupHeader;
  onToggle: (groupId: string) => void;
}

export function GroupHeaderRow({
  header: { id, title, listingCount, isCollapsed },
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const countText = t('list.offerCount', { count: listingCount });
  const Chevron = isCollapsed ? ChevronRight : ChevronDown;
  return (
    <Touchable
      label={`${title}, ${countText}`}
      aria-expanded={!isCollapsed}
      onPress={() => onToggle(id)}
      style={styles.header}
    >
      <AppText variant="strong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="small" color={colors.secondaryText}>
        {countText}
      </AppText>
      <Chevron size={15} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tightGap,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
});
