import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { MODE_ICONS } from '../../constants/modeIcons';
import { colors, spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { exportCsv, shareCsvTemplate } from '../../store/csv/exportCsv';
import { selectListings } from '../../store/listings/listingSelectors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface Props {
  mode: Mode;
  onImport: () => void;
}

/** Import and export for one mode. With nothing to export, it offers a blank template instead. */
export function ModeTransferCard({ mode, onImport }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useAppDispatch();
  const accent = useAccent(mode);
  const { runAction, isRunning } = useAsyncAction();
  const count = useAppSelector(state => selectListings(state, mode).length);

  const Icon = MODE_ICONS[mode];
  const modeName = t(`modes.${mode}`);
  const shareLabel = t(count > 0 ? 'csv.export' : 'csv.template');
  const shareFile = count > 0 ? exportCsv : shareCsvTemplate;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View
          style={[styles.iconTile, { backgroundColor: accent.fill, borderColor: accent.border }]}
        >
          <Icon size={20} color={accent.color} />
        </View>
        <AppText role="heading" variant="heading" style={styles.fill}>
          {modeName}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {count > 0 ? t(`csv.listingCount.${mode}`, { count }) : t('csv.noListings')}
        </AppText>
      </View>
      <View role="group" aria-label={modeName} style={styles.row}>
        <Button
          variant="secondary"
          icon={Download}
          label={t('csv.import')}
          onPress={onImport}
          style={styles.fill}
        />
        <Button
          variant="secondary"
          icon={count > 0 ? Share : Table}
          label={shareLabel}
          isLoading={isRunning}
          onPress={() => runAction(() => dispatch(shareFile(mode, language)))}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 1,
  },
  fill: { flex: 1 },
});
