import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POWER_TYPES } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { ChipGroup } from '../ui/ChipGroup';

/** The series fills in its most common power type, and every other is one tap away. */
export function PowerTypeField(): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormActions();
  return (
    <FormField names={['powerType']}>
      {({ values }) => (
        <View style={styles.row}>
          <ChipGroup
            label={t('fields.powerType')}
            options={POWER_TYPES.map(value => ({ value, label: t(`options.powerType.${value}`) }))}
            selection={values.powerType}
            onSelect={powerType => setValues({ powerType })}
          />
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: 4 },
});
