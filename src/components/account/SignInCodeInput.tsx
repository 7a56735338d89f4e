import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../common/signIn';
import { colors } from '../../constants/theme';
import { parseSignInCode } from '../../domain/account/signInInput';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';

interface Props {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single invisible field, so that paste and autofill work. */
export function SignInCodeInput({ code, hasError, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {times(SIGN_IN_CODE_LENGTH, index => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && { backgroundColor: accent.fill, borderColor: accent.color },
              hasError && styles.errorBox,
            ]}
          >
            <AppText variant="title" isNumeric style={styles.digit}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.signIn.code')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor={colors.transparent}
        value={code}
        onChangeText={text => onChange(parseSignInCode(text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.strongBorder,
    backgroundColor: colors.glass,
  },
  errorBox: { borderColor: colors.danger },
  digit: { fontWeight: '700' },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
