import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '../../constants/theme';
import type { FieldName } from '../../domain/forms/formFields';
import { useAccent } from '../../hooks/useAccent';
import { Touchable } from '../ui/Touchable';
import { ControlRow } from './ControlRow';
import { useFormActions } from './formContext';
import { FormField } from './FormField';

interface Props {
  name: FieldName;
  label: string;
}

const RATINGS = [1, 2, 3, 4, 5];
const STAR_SIZE = 22;

/** Pressing the current rating clears it. */
export function RatingField({ name, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { setValues } = useFormActions();
  const accent = useAccent();
  return (
    <FormField names={[name]}>
      {({ values, ...status }) => {
        const current = Number(values[name]);
        return (
          <ControlRow label={label} {...status}>
            <View role="radiogroup" aria-label={label} style={styles.stars}>
              {RATINGS.map(rating => (
                <Touchable
                  key={rating}
                  role="radio"
                  label={t('editor.stars', { count: rating })}
                  aria-checked={rating === current}
                  onPress={() => setValues({ [name]: rating === current ? '' : String(rating) })}
                  style={styles.star}
                >
                  <Star
                    size={STAR_SIZE}
                    strokeWidth={1.6}
                    color={rating <= current ? accent.color : colors.placeholderText}
                    fill={rating <= current ? accent.color : 'none'}
                  />
                </Touchable>
              ))}
            </View>
          </ControlRow>
        );
      }}
    </FormField>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', marginHorizontal: (STAR_SIZE - MIN_TOUCH_SIZE) / 2 },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
