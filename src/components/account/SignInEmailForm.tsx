import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import { parseEmail } from '../../domain/account/signInInput';
import { useAccountRequest } from '../../hooks/account/useAccountRequest';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FullWidthInput } from './FullWidthInput';
import { SignInHeading } from './SignInHeading';

interface Props {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function SignInEmailForm({ initialEmail, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialEmail);
  const { runRequest, isRunning, errorMessage, setErrorMessage } = useAccountRequest();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function submit(): void {
    const email = parseEmail(text);
    if (email) runRequest(() => onSubmit(email));
    else setErrorMessage(t('account.signIn.invalidEmail'));
  }

  return (
    <>
      <SignInHeading icon={Mail} title={t('account.signIn.title')}>
        {t('account.signIn.message')}
      </SignInHeading>
      <FullWidthInput
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        enterKeyHint="send"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      <Button label={t('account.signIn.sendCode')} isLoading={isRunning} onPress={submit} />
      <AppText variant="caption" color={colors.secondaryText}>
        {t('account.signIn.privacy')}
      </AppText>
    </>
  );
}
