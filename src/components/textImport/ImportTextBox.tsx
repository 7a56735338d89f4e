import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { LIMITS } from '../../../common/limits';
import type { Mode } from '../../../common/records/enums';
import { colors, fonts, MAX_FONT_SCALE, radii, spacing, textVariants } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { SectionTitle } from '../ui/SectionTitle';
import { showToast } from '../ui/ToastHost';

interface Props {
  mode: Mode;
  text: string;
  isEditable: boolean;
  onChangeText: (text: string) => void;
}

/** The text to import, with Paste, Clear and a counter. Longer text is shown as an error, never cut. */
export function ImportTextBox({ mode, text, isEditable, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const { clipboard } = useDevice();
  const { runAction } = useAsyncAction();
  const limit = LIMITS.importTextLength;
  const excessCount = text.length - limit;
  const isTooLong = excessCount > 0;

  function replaceText(newText: string, message: string): void {
    onChangeText(newText);
    if (text === '' || text === newText) return;
    showToast({
      tone: 'info',
      message,
      action: { label: t('common.undo'), onPress: () => onChangeText(text) },
    });
  }

  async function paste(): Promise<void> {
    const clipboardText = await clipboard.getText();
    if (clipboardText.trim() === '') {
      showToast({ tone: 'info', message: t('textImport.clipboardEmpty') });
    } else replaceText(clipboardText, t('textImport.replaced'));
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('textImport.textLabel')} />
      <View style={[styles.box, isTooLong && styles.invalidBox]}>
        <TextInput
          aria-label={t('textImport.textLabel')}
          value={text}
          onChangeText={onChangeText}
          editable={isEditable}
          multiline
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={t(`textImport.placeholder.${mode}`)}
          placeholderTextColor={colors.placeholderText}
          selectionColor={accent.color}
          style={styles.input}
        />
        <View style={styles.toolbar}>
          <AppText
            variant="small"
            isNumeric
            color={isTooLong ? colors.danger : colors.secondaryText}
            style={styles.counter}
          >
            {t('textImport.counter', { length: text.length, limit })}
          </AppText>
          {text !== '' && (
            <Button
              label={t('common.clear')}
              icon={X}
              variant="text"
              isDisabled={!isEditable}
              onPress={() => replaceText('', t('textImport.cleared'))}
            />
          )}
          <Button
            label={t('textImport.paste')}
            icon={ClipboardPaste}
            variant="text"
            isDisabled={!isEditable}
            onPress={() => runAction(paste)}
          />
        </View>
      </View>
      {isTooLong && <FieldError message={t('textImport.tooLong', { count: excessCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  box: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.panel,
    borderColor: colors.strongBorder,
    backgroundColor: colors.glass,
  },
  invalidBox: { borderColor: colors.danger },
  input: {
    ...textVariants.body,
    height: 216,
    padding: spacing.card,
    paddingTop: spacing.card,
    color: colors.text,
    fontFamily: fonts.text,
    textAlignVertical: 'top',
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    paddingHorizontal: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  counter: { flex: 1 },
});
