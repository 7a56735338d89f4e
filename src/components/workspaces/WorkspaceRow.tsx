import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import type { WorkspaceSummary } from '../../hooks/workspaces/useWorkspaceSummaries';
import { joinParts } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/CheckMark';
import { Touchable } from '../ui/Touchable';
import { Monogram } from './Monogram';
import { useAccessLabel } from '../../hooks/workspaces/useAccessLabel';

interface Props {
  summary: WorkspaceSummary;
  isChecked: boolean;
  onPress: () => void;
  /** A second control at the end of the row. */
  action?: ReactNode;
}

/** One workspace of a single choice. */
export function WorkspaceRow({
  summary: { workspace, listingCount },
  isChecked,
  onPress,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = useWorkspaceName()(workspace);
  const description = joinParts([
    listingCount !== undefined && t('sync.workspace.listings', { count: listingCount }),
    useAccessLabel(workspace),
  ]);
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isChecked}
        label={`${name}, ${description}`}
        onPress={onPress}
        style={[styles.choice, !action && styles.lastChoice]}
      >
        <Monogram name={name} size={42} />
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.secondaryText}>
            {description}
          </AppText>
        </View>
        <CheckMark isChecked={isChecked} />
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: 2 },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: spacing.card,
  },
  lastChoice: { paddingRight: 12 },
  labels: { flex: 1, gap: 1 },
});
