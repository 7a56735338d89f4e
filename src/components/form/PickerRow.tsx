import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { FieldLabel, type FieldStatus } from './FieldLabel';

interface Props extends FieldStatus {
  value: string | undefined;
  placeholder?: string;
  onPress: () => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerRow({
  label,
  error,
  isExtracted,
  value,
  placeholder,
  onPress,
  onClear,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isClearable = !!value && onClear !== undefined;
  const openPicker = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View style={styles.field}>
      <View style={[styles.row, isClearable && styles.clearableRow]}>
        <Touchable
          label={value ? `${label}, ${value}` : label}
          onPress={openPicker}
          style={[styles.row, styles.target]}
        >
          <FieldLabel label={label} error={error} isExtracted={isExtracted} />
          <AppText
            variant={value ? 'strong' : 'body'}
            color={value ? colors.text : colors.placeholderText}
            numberOfLines={2}
            style={styles.value}
          >
            {value || placeholder}
          </AppText>
          {!isClearable && <ChevronRight size={16} color={colors.placeholderText} />}
        </Touchable>
        {isClearable && (
          <IconButton
            label={t('editor.clearField', { label })}
            icon={X}
            isPlain
            onPress={onClear}
          />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  clearableRow: { marginRight: -spacing.card },
  target: { flex: 1, minHeight: 50, gap: spacing.tightGap },
  value: { flex: 1, textAlign: 'right' },
});
