import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { POWER_TYPES } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { Chip } from '../ui/Chip';

/** The series fills in its most common power type, and every other is one tap away. */
export function PowerTypeField(): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormActions();
  return (
    <FormField names={['powerType']}>
      {({ values }) => (
        <View role="radiogroup" aria-label={t('fields.powerType')} style={styles.row}>
          {POWER_TYPES.map(powerType => (
            <Chip
              key={powerType}
              role="radio"
              label={t(`options.powerType.${powerType}`)}
              isSelected={powerType === values.powerType}
              onPress={() => setValues({ powerType })}
              style={styles.chip}
            />
          ))}
        </View>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 7,
    paddingHorizontal: spacing.card,
    paddingVertical: 4,
  },
  chip: { flexGrow: 1 },
});
