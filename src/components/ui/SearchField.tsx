import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { IconButton } from './IconButton';

interface Props {
  /** The placeholder, and the label for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
  trailing,
}: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View style={styles.pill}>
      <Search size={18} color={colors.text} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholderText}
        selectionColor={accent.color}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label={t('common.clear')} icon={X} onPress={() => onChangeText('')} isPlain />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.strongBorder,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    paddingLeft: spacing.gap,
    paddingRight: 4,
    color: colors.text,
    fontFamily: fonts.text,
    fontSize: 15,
    fontWeight: '500',
  },
});
