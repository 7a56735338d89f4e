import Trash from 'lucide-react-native/icons/trash';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COST_PERIODS } from '../../../common/records/enums';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { ExtraCostRow } from '../../domain/forms/formValues';
import { removeStaleGrouping } from '../../domain/forms/numberText';
import { ModeContext } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldError } from '../ui/FieldError';
import { FieldInput } from '../ui/FieldInput';
import { IconButton } from '../ui/IconButton';

interface Props {
  row: ExtraCostRow;
  rowNumber: number;
  labelError?: string;
  amountError?: string;
  onChange: (changes: Partial<ExtraCostRow>) => void;
  onRemove: () => void;
}

export function ExtraCostInputs({
  row,
  rowNumber: number,
  labelError,
  amountError,
  onChange,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const mode = useContext(ModeContext);
  return (
    <View style={styles.cost}>
      <View style={styles.inputs}>
        <FieldInput
          label={t('editor.extraCosts.label', { number })}
          placeholder={t(`editor.extraCosts.examples.${mode}`)}
          value={row.label}
          onChangeText={label => onChange({ label })}
          frameStyle={styles.labelFrame}
          style={styles.input}
        />
        <FieldInput
          label={t('editor.extraCosts.amount', { number })}
          placeholder={t('editor.extraCosts.amountPlaceholder')}
          isNumeric
          value={row.amount}
          onChangeText={text => onChange({ amount: removeStaleGrouping(row.amount, text) })}
          frameStyle={styles.amountFrame}
          style={[styles.input, styles.amount, row.isSubsidy && styles.subsidy]}
        />
        <AppText variant="small" color={colors.secondaryText}>
          {t('units.yuan')}
        </AppText>
      </View>
      <FieldError
        message={labelError && t('editor.extraCosts.labelError', { message: labelError })}
      />
      <FieldError
        message={amountError && t('editor.extraCosts.amountError', { message: amountError })}
      />
      <View style={styles.controls}>
        <View style={styles.chips}>
          <ChipGroup
            label={t('editor.extraCosts.period')}
            options={COST_PERIODS.map(value => ({
              value,
              label: t(`options.costPeriod.${value}`),
            }))}
            selection={row.period}
            onSelect={period => onChange({ period })}
          />
          <View style={styles.separator} />
          <Chip
            label={t('editor.extraCosts.subsidy')}
            role="checkbox"
            isSelected={row.isSubsidy}
            onPress={() => onChange({ isSubsidy: !row.isSubsidy })}
          />
        </View>
        <IconButton
          label={t('editor.extraCosts.remove', { number })}
          icon={Trash}
          isPlain
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cost: {
    paddingHorizontal: spacing.card,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  inputs: { flexDirection: 'row', alignItems: 'center', gap: spacing.tightGap },
  labelFrame: { flex: 3 },
  amountFrame: { flex: 2 },
  input: { minHeight: MIN_TOUCH_SIZE },
  amount: { textAlign: 'right' },
  separator: { width: 1, marginVertical: 12, backgroundColor: colors.strongBorder },
  subsidy: { color: colors.success },
  controls: { flexDirection: 'row', marginRight: -12 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 7 },
});
