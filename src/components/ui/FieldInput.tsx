import { useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, MAX_FONT_SCALE } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';

export interface FieldInputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  /** Uses the monospaced face and, unless `inputMode` is given, the decimal keypad. */
  isNumeric?: boolean;
  /** Places the input in its row. `style` is the text's. */
  frameStyle?: StyleProp<ViewStyle>;
}

/** The input of a form row. A single-line value is bold, and its placeholder is not. */
export function FieldInput({
  label,
  isNumeric = false,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldInputProps): ReactElement {
  const accent = useAccent();
  const inputRef = useRef<TextInput>(null);
  const [focus, setFocus] = useState<{ wasFilled: boolean } | null>(null);
  const { value, multiline } = inputProps;
  // iOS restyles all of the text when the font changes, including pinyin that is being composed.
  const isFilled = focus && !isNumeric ? focus.wasFilled : !!value;
  // On Android, a single-line input that is not left-aligned keeps every drag from its scroll view.
  const isCovered = Platform.OS === 'android' && !multiline && !focus;

  return (
    <View style={frameStyle}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        inputMode={isNumeric ? 'decimal' : 'text'}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholderText}
        selectionColor={accent.color}
        onFocus={event => {
          setFocus({ wasFilled: !!value });
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocus(null);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFilled && !multiline && styles.filled,
          isFilled && isNumeric && styles.numeric,
          style,
        ]}
        {...inputProps}
      />
      {isCovered && (
        <Pressable
          testID="input-cover"
          accessible={false}
          focusable={false}
          onPress={() => inputRef.current?.focus()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    color: colors.text,
    fontFamily: fonts.text,
    fontSize: 15,
    fontWeight: '500',
  },
  filled: { fontWeight: '700' },
  numeric: { fontFamily: fonts.numeric },
});
