import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from '../../../common/plans';
import { colors } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCloseGuard } from '../../hooks/forms/useCloseGuard';
import type { Purchase } from '../../hooks/account/usePurchase';
import { getAccountErrorMessage } from '../../i18n/errorMessages';
import { hasApiErrorCode } from '../../services/api/errors';
import { selectAccount } from '../../store/account/accountSlice';
import { LeaveSheet } from '../form/LeaveSheet';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FullWidthInput } from './FullWidthInput';
import { PlanPicker } from './PlanPicker';

interface Props {
  purchase: Purchase;
  planId: PlanId;
  onChangePlan: (planId: PlanId) => void;
}

export function ActivationCodeSheet({ purchase, planId, onChangePlan }: Props): ReactElement {
  const { t } = useTranslation();
  const email = useAppSelector(selectAccount)?.email;
  const [code, setCode] = useState('');
  const { prompt } = purchase;
  const error = prompt.status === 'refused' ? prompt.error : undefined;
  const isBlank = code.trim() === '';
  const guard = useCloseGuard(!isBlank && prompt.status !== 'submitting', purchase.cancel);

  function submit(): void {
    if (!isBlank) purchase.submitCode(code);
  }

  return (
    <BottomSheet isVisible title={t('account.activation.title')} onClose={guard.requestClose}>
      <AppText color={colors.secondaryText}>
        {t('account.activation.message', { email, plan: t(`account.plans.${planId}`) })}
      </AppText>
      <FullWidthInput
        label={t('account.activation.code')}
        placeholder={t('account.activation.placeholder')}
        isMonospaced
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        enterKeyHint="done"
        maxLength={100}
        value={code}
        error={error ? getAccountErrorMessage(error, t) : undefined}
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      {hasApiErrorCode(error, 'planMismatch') && (
        <PlanPicker value={planId} onChange={onChangePlan} />
      )}
      <Button
        label={t('account.activation.submit')}
        isDisabled={isBlank}
        isLoading={prompt.status === 'submitting'}
        onPress={submit}
      />
      <LeaveSheet {...guard.leaveSheetProps} />
    </BottomSheet>
  );
}
