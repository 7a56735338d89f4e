import Calculator from 'lucide-react-native/icons/calculator';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { HomeValues } from '../../../common/records/types';
import { spacing } from '../../constants/theme';
import { formatFieldTexts } from '../../domain/forms/formValues';
import { parseHome } from '../../domain/forms/homeForm';
import { TaxEstimateSheet } from '../costs/TaxEstimateSheet';
import { useFormActions } from '../form/formContext';
import { FormSlice } from '../form/FormSlice';
import { NumberField } from '../form/NumberField';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function TaxField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValues } = useFormActions();
  const [estimatedHome, setEstimatedHome] = useState<Partial<HomeValues> | null>(null);

  const openSheet = () => {
    Keyboard.dismiss();
    setEstimatedHome(parseHome('buy', getValues()));
  };
  const applyEstimate = (home: Partial<HomeValues>) =>
    setValues(formatFieldTexts(home, getValues().priceScale));

  // Beside an amount, the button shrinks to an icon so that the amount has room on a small phone.
  const estimateButton = (
    <FormSlice names={['taxFee']}>
      {({ values }) =>
        values.taxFee === '' ? (
          <Button
            label={t('costs.taxEstimate.action')}
            variant="text"
            onPress={openSheet}
            style={styles.button}
          />
        ) : (
          <View style={styles.iconButton}>
            <IconButton
              label={t('costs.taxEstimate.action')}
              icon={Calculator}
              isPlain
              onPress={openSheet}
            />
          </View>
        )
      }
    </FormSlice>
  );

  return (
    <>
      <NumberField name="taxFee" label={t('fields.taxFee')} trailing={estimateButton} />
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
  iconButton: { marginLeft: -spacing.tightGap, marginRight: -spacing.card },
  button: { flexShrink: 1, marginLeft: spacing.tightGap },
});
