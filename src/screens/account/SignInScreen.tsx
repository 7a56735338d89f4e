import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInCodeForm } from '../../components/account/SignInCodeForm';
import { SignInEmailForm } from '../../components/account/SignInEmailForm';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/ToastHost';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAccount } from '../../store/account/accountSlice';
import { requestSignInCode, verifySignInCode } from '../../store/account/signInThunks';
import type { RootScreenProps } from '../../types/navigation';

const RESEND_DELAY_MS = 60_000;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useAppDispatch();
  const expiredAccount = useAppSelector(selectAccount);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [lastRequest, setLastRequest] = useState({
    email: expiredAccount?.email ?? '',
    resendTime: 0,
  });

  async function sendCode(email: string): Promise<void> {
    // Coming back to the same address must not replace the code that is on its way.
    if (email !== lastRequest.email || Date.now() >= lastRequest.resendTime) {
      await dispatch(requestSignInCode(email, language));
      setLastRequest({ email, resendTime: Date.now() + RESEND_DELAY_MS });
    }
    setStep('code');
  }

  async function verifyCode(code: string): Promise<void> {
    await dispatch(verifySignInCode(lastRequest.email, code));
    showToast({ message: t('account.signIn.done') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen exitKind="close" backdrop="form">
      {step === 'email' ? (
        <SignInEmailForm initialEmail={lastRequest.email} onSubmit={sendCode} />
      ) : (
        <SignInCodeForm
          {...lastRequest}
          onSubmit={verifyCode}
          onResend={() => sendCode(lastRequest.email)}
          onChangeEmail={() => setStep('email')}
        />
      )}
    </Screen>
  );
}
