import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ExtraCostRow } from '../../domain/forms/formValues';
import { EXTRA_COSTS_RULE } from '../../domain/validation/formSchema';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { Button } from '../ui/Button';
import { ExtraCostInputs } from './ExtraCostInputs';

function createRow(rows: readonly ExtraCostRow[]): ExtraCostRow {
  return {
    key: (rows[rows.length - 1]?.key ?? -1) + 1,
    label: '',
    amount: '',
    period: 'once',
    isSubsidy: false,
  };
}

export function ExtraCostsField(): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormActions();
  const setRows = (extraCosts: ExtraCostRow[]) => setValues({ extraCosts });
  return (
    <FormField names={['extraCosts']}>
      {({ values: { extraCosts: rows }, errors }) => (
        <>
          {rows.map((row, index) => (
            <ExtraCostInputs
              key={row.key}
              row={row}
              rowNumber={index + 1}
              labelError={errors[`extraCosts.${index}.label`]}
              amountError={errors[`extraCosts.${index}.amount`]}
              onChange={changes =>
                setRows(rows.map(other => (other === row ? { ...row, ...changes } : other)))
              }
              onRemove={() => setRows(rows.filter(other => other !== row))}
            />
          ))}
          <Button
            label={t('editor.extraCosts.add')}
            variant="text"
            icon={Plus}
            isDisabled={rows.length >= EXTRA_COSTS_RULE.maxLength}
            onPress={() => setRows([...rows, createRow(rows)])}
            style={styles.addButton}
          />
        </>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: 50, justifyContent: 'flex-start', paddingHorizontal: spacing.card - 2 },
});
