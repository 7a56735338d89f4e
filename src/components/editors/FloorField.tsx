import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FLOOR_LEVELS } from '../../../common/records/enums';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { ControlRow } from '../form/ControlRow';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { AppText } from '../ui/AppText';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldInput } from '../ui/FieldInput';

const NAMES = ['floor', 'totalFloors', 'floorLevel'] as const;

/** Most listings give only a level and the total, so the level is offered until it can be derived. */
export function FloorField(): ReactElement {
  const { t } = useTranslation();
  const { setValues, markTouched } = useFormActions();
  return (
    <FormField names={NAMES}>
      {({ values, ...status }) => {
        const renderInput = (name: 'floor' | 'totalFloors') => (
          <FieldInput
            label={t(`fields.${name}`)}
            placeholder={t(`editor.${name}Placeholder`)}
            isNumeric
            inputMode="numeric"
            value={values[name]}
            onChangeText={text => setValues({ [name]: text })}
            onFocus={() => markTouched(NAMES)}
            style={styles.input}
          />
        );
        return (
          <>
            <ControlRow label={t('editor.floor')} {...status}>
              <View style={styles.inputs}>
                {renderInput('floor')}
                <AppText isNumeric color={colors.secondaryText}>
                  /
                </AppText>
                {renderInput('totalFloors')}
                <AppText variant="small" color={colors.secondaryText}>
                  {t('units.floors')}
                </AppText>
              </View>
            </ControlRow>
            {(values.floor === '' || values.totalFloors === '') && (
              <View style={styles.levels}>
                <ChipGroup
                  label={t('fields.floorLevel')}
                  isSegmented
                  options={FLOOR_LEVELS.map(value => ({
                    value,
                    label: t(`editor.floorLevels.${value}`),
                  }))}
                  selection={values.floorLevel}
                  onSelect={level =>
                    setValues({ floorLevel: level === values.floorLevel ? '' : level })
                  }
                />
              </View>
            )}
          </>
        );
      }}
    </FormField>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', alignItems: 'center' },
  input: { width: 50, minHeight: MIN_TOUCH_SIZE, textAlign: 'center' },
  levels: {
    marginTop: -spacing.tightGap,
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.tightGap,
  },
});
