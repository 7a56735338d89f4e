import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { ImportCounts } from './ImportCounts';

interface Props {
  fileName: string;
  table: CsvTable;
  /** Null until the rows have been checked once. */
  counts: { addedCount: number; duplicateCount: number } | null;
  /** From 0 to 1 while the rows are being checked, otherwise null. */
  progress: number | null;
}

export function FileSummary({ fileName, table, counts, progress }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const rowCount = table.rows.length;
  const figures = [
    { label: t('csv.preview.toAdd'), count: counts?.addedCount },
    { label: t('csv.preview.toSkip'), count: counts ? rowCount - counts.addedCount : undefined },
    { label: t('csv.preview.duplicates'), count: counts?.duplicateCount },
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.file}>
        <View
          style={[styles.iconTile, { backgroundColor: accent.fill, borderColor: accent.border }]}
        >
          <FileSpreadsheet size={22} color={accent.color} />
        </View>
        <View style={styles.labels}>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <View style={styles.status}>
            {progress ? (
              <ProgressBar label={t('csv.preview.checking')} fraction={progress} />
            ) : (
              <AppText variant="caption" color={colors.secondaryText}>
                {t('csv.preview.rowCount', { count: rowCount, columnCount: table.headers.length })}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <ImportCounts figures={figures} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingTop: spacing.tightGap },
  file: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  iconTile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
  },
  labels: { flex: 1 },
  status: { minHeight: 18, justifyContent: 'center' },
});
