import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SeriesOption } from '../../domain/forms/seriesOptions';
import { getCarTitle } from '../../domain/listings/derivedValues';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoableSave } from '../../hooks/useUndoableSave';
import { joinParts } from '../../i18n/formatters';
import { CarDrawing } from '../drawings/CarDrawing';
import { IconButton } from '../ui/IconButton';
import { OptionRow } from './OptionRow';

interface Props {
  series: SeriesOption;
  /** True below a title that names the brand. */
  isBrandKnown: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SeriesRow({ series, isBrandKnown, isSelected, onPress }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { runAction } = useAsyncAction();
  const saveWithUndo = useUndoableSave();
  const { brand, name, englishName, bodyType, powerTypes, carModelId } = series;

  const removeSeries = (id: string) =>
    saveWithUndo(t('editor.series.removed'), (_records, now) => [
      { type: 'carModel', id, fields: { deletedAt: now } },
    ]);

  return (
    <View style={styles.row}>
      <View style={styles.drawing}>
        <CarDrawing bodyType={bodyType} />
      </View>
      <View style={styles.option}>
        <OptionRow
          label={isBrandKnown ? name : getCarTitle({ brand, series: name })}
          description={joinParts([
            i18n.language !== 'zh' && englishName,
            bodyType && t(`options.bodyType.${bodyType}`),
            powerTypes.map(powerType => t(`options.powerType.${powerType}`)).join(' / '),
            carModelId && t('editor.series.own'),
          ])}
          isSelected={isSelected}
          onPress={onPress}
        />
      </View>
      {carModelId !== undefined && (
        <IconButton
          label={t('editor.series.remove', { name })}
          icon={Trash}
          isPlain
          onPress={() => runAction(() => removeSeries(carModelId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  drawing: { width: 58, height: 28, marginLeft: spacing.card },
  option: { flex: 1 },
});
