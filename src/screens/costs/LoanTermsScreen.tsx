import isEmpty from 'lodash/isEmpty';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { EstimateNote } from '../../components/costs/EstimateNote';
import { LoanTermsFields } from '../../components/costs/LoanTermsFields';
import { MortgageFooterFigure } from '../../components/costs/MortgageFooterFigure';
import { useLoanTermsForm } from '../../hooks/costs/useLoanTermsForm';
import { LeaveSheet } from '../../components/form/LeaveSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/ToastHost';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { savePreferences } from '../../store/ranking/rankingThunks';
import type { RootScreenProps } from '../../types/navigation';

export function LoanTermsScreen({ navigation, route }: RootScreenProps<'LoanTerms'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const form = useLoanTermsForm();
  const guard = useDiscardGuard(form.inputs.hasChanges || !isEmpty(form.changes));

  const saveTerms = async () => {
    Keyboard.dismiss();
    if (!form.validate()) {
      return showToast({ tone: 'error', message: t('costs.loanTerms.checkFields') });
    }
    await dispatch(savePreferences(form.changes));
    guard.allowLeaving();
    navigation.goBack();
    showToast({ message: t('costs.loanTerms.saved') });
  };

  return (
    <Screen
      mode="buy"
      title={t('costs.loanTerms.title')}
      backdrop="form"
      actions={
        <IconButton label={t('costs.loanTerms.reset')} icon={RotateCcw} onPress={form.reset} />
      }
      footer={
        <>
          <MortgageFooterFigure listingId={route.params?.listingId} terms={form.terms} />
          <Button
            label={t('common.save')}
            isLoading={isRunning}
            onPress={() => runAction(saveTerms)}
            style={styles.save}
          />
        </>
      }
    >
      <LoanTermsFields form={form} />
      <EstimateNote />
      {guard.isAsking && <LeaveSheet onDiscard={guard.discardChanges} onStay={guard.keepEditing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
