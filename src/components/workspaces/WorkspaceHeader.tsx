import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MODES } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import type { WorkspaceRecords } from '../../domain/records/types';
import { getActiveRecords } from '../../domain/records/workspaceRecords';
import { useAccent } from '../../hooks/useAccent';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import type { WorkspaceSummary } from '../../hooks/workspaces/useWorkspaceSummaries';
import { formatNumber } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { SummaryStrip } from '../ui/SummaryStrip';
import { Tag } from '../ui/Tag';
import { Monogram } from './Monogram';
import { useAccessLabel } from '../../hooks/workspaces/useAccessLabel';

interface Props {
  summary: WorkspaceSummary;
  records: WorkspaceRecords;
}

export function WorkspaceHeader({
  summary: { workspace, isActive, listingCount },
  records,
}: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const name = useWorkspaceName()(workspace);
  const accessLabel = useAccessLabel(workspace);
  const counts: Record<string, number | undefined> = {
    ...countBy(getActiveRecords(records.home), home => home.fields.mode),
    car: getActiveRecords(records.car).length,
  };
  const figures = MODES.map(mode => ({
    label: t(`modes.${mode}`),
    quantity:
      listingCount === undefined ? null : { value: formatNumber(counts[mode] ?? 0), unit: '' },
  }));

  return (
    <>
      <View style={styles.header}>
        <Monogram name={name} size={60} />
        <View style={styles.labels}>
          <AppText role="heading" variant="figure">
            {name}
          </AppText>
          <View style={styles.tags}>
            {isActive && <Tag label={t('sync.workspace.current')} color={accent.color} />}
            <Tag label={accessLabel} />
          </View>
        </View>
      </View>
      <SummaryStrip figures={figures} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingVertical: spacing.tightGap,
  },
  labels: { flex: 1, gap: spacing.tightGap },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tightGap },
});
