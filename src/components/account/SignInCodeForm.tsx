import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../common/signIn';
import { colors } from '../../constants/theme';
import { useAccountRequest } from '../../hooks/account/useAccountRequest';
import { useCountdown } from '../../hooks/useCountdown';
import { hasApiErrorCode } from '../../services/api/errors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { showToast } from '../ui/ToastHost';
import { SignInCodeInput } from './SignInCodeInput';
import { SignInHeading } from './SignInHeading';

interface Props {
  email: string;
  /** When another code may be requested, in milliseconds since the epoch. */
  resendTime: number;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function SignInCodeForm({
  email,
  resendTime,
  onSubmit,
  onResend,
  onChangeEmail,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = useCountdown(resendTime);
  const verification = useAccountRequest();
  const resending = useAccountRequest();

  function submit(completeCode: string): void {
    verification.runRequest(() =>
      onSubmit(completeCode).catch(error => {
        // After any other failure the code may still be right, so it stays for another try.
        if (hasApiErrorCode(error, 'invalidSignInCode')) setCode('');
        throw error;
      }),
    );
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    verification.setErrorMessage(undefined);
    resending.setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submit(newCode);
  }

  async function resend(): Promise<void> {
    changeCode('');
    await onResend();
    showToast({ message: t('account.signIn.resent') });
  }

  return (
    <>
      <SignInHeading icon={MailCheck} title={t('account.signIn.codeTitle')}>
        {t('account.signIn.codeSentTo')} <AppText variant="strong">{email}</AppText>
      </SignInHeading>
      <SignInCodeInput code={code} hasError={!!verification.errorMessage} onChange={changeCode} />
      <FieldError message={verification.errorMessage ?? resending.errorMessage} />
      <Button
        label={t('account.signIn.action')}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verification.isRunning}
        onPress={() => submit(code)}
      />
      <View style={styles.links}>
        {seconds > 0 ? (
          <AppText variant="label" color={colors.secondaryText}>
            {t('account.signIn.resendCountdown', { seconds })}
          </AppText>
        ) : (
          <Button
            label={t('account.signIn.resend')}
            variant="text"
            isLoading={resending.isRunning}
            onPress={() => resending.runRequest(resend)}
          />
        )}
        <Button label={t('account.signIn.changeEmail')} variant="text" onPress={onChangeEmail} />
      </View>
      <AppText variant="caption" color={colors.secondaryText}>
        {t('account.signIn.codeHint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
});
