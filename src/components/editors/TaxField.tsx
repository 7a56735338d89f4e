import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { HomeValues } from '../../../common/records/types';
import { spacing } from '../../constants/theme';
import { formatFieldTexts } from '../../domain/forms/formValues';
import { parseHome } from '../../domain/forms/homeForm';
import { TaxEstimateSheet } from '../costs/TaxEstimateSheet';
import { useFormActions } from '../form/formContext';
import { NumberField } from '../form/NumberField';
import { Button } from '../ui/Button';

export function TaxField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValues } = useFormActions();
  const [estimatedHome, setEstimatedHome] = useState<Partial<HomeValues> | null>(null);

  const openSheet = () => {
    Keyboard.dismiss();
    setEstimatedHome(parseHome('buy', getValues()));
  };
  const applyEstimate = (home: Partial<HomeValues>) => {
    setValues(formatFieldTexts(home, getValues().priceScale));
    setEstimatedHome(null);
  };

  return (
    <>
      <NumberField
        name="taxFee"
        label={t('fields.taxFee')}
        placeholder={t('editor.optional')}
        trailing={
          <Button
            label={t('costs.taxEstimate.action')}
            variant="text"
            onPress={openSheet}
            style={styles.button}
          />
        }
      />
      {estimatedHome && (
        <TaxEstimateSheet
          home={estimatedHome}
          onApply={applyEstimate}
          onClose={() => setEstimatedHome(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: spacing.tightGap },
});
