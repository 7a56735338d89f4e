import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import { colors, radii, spacing } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { shareCsvTemplate } from '../../store/csv/exportCsv';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { StatusView } from '../ui/StatusView';

interface Props {
  mode: Mode;
  onChooseFile: () => void;
}

/** Draws the smallest table that can be imported. */
function ExampleTable({ mode }: Pick<Props, 'mode'>): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const lines = t(`csv.start.example.${mode}`).split('\n');
  return (
    <View aria-hidden style={[styles.table, { borderColor: accent.border }]}>
      {lines.map((line, lineIndex) => (
        <View
          key={line}
          style={[styles.row, lineIndex === 0 ? { backgroundColor: accent.fill } : styles.bodyRow]}
        >
          {line.split(',').map((cell, cellIndex) => (
            <AppText
              key={cell}
              variant={lineIndex === 0 ? 'label' : 'caption'}
              color={lineIndex === 0 ? accent.color : colors.secondaryText}
              numberOfLines={1}
              style={[styles.cell, cellIndex > 0 && styles.figureCell]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

export function ImportIntroduction({ mode, onChooseFile }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction();
  return (
    <StatusView
      illustration={<ExampleTable mode={mode} />}
      title={t('csv.start.title')}
      message={t(`csv.start.message.${mode}`)}
    >
      <Button icon={FolderOpen} label={t('csv.start.chooseFile')} onPress={onChooseFile} />
      <Button
        variant="text"
        label={t('csv.start.getTemplate')}
        onPress={() => runAction(() => dispatch(shareCsvTemplate(mode, language)))}
      />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  table: {
    width: '100%',
    maxWidth: 310,
    marginBottom: spacing.section,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', paddingHorizontal: 12, paddingVertical: 10 },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1 },
  figureCell: { textAlign: 'right' },
});
