import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BatchFieldRow } from '../../components/editors/BatchFieldRow';
import type { FormErrors } from '../../components/form/formContext';
import { FormScreen } from '../../components/form/FormScreen';
import { SubmitButton } from '../../components/form/SubmitButton';
import { AppText } from '../../components/ui/AppText';
import { Panel } from '../../components/ui/Panel';
import { colors } from '../../constants/theme';
import {
  BATCH_FIELDS,
  buildBatchEdits,
  findBatchFailures,
  type BatchField,
} from '../../domain/forms/batchEdit';
import { createFormValues, type FormValues } from '../../domain/forms/formValues';
import { parseFields } from '../../domain/validation/formSchema';
import { useAppStore } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { useUndoableSave } from '../../hooks/useUndoableSave';
import { identifyListing } from '../../i18n/describeListing';
import { getIssueMessage } from '../../i18n/errorMessages';
import { selectListing } from '../../store/listings/listingSelectors';
import type { RootScreenProps } from '../../types/navigation';

const BLANK_VALUES = createFormValues({}, 1);

export function BatchEditScreen({ route, navigation }: RootScreenProps<'BatchEdit'>): ReactElement {
  const { mode, listingIds } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const store = useAppStore();
  const saveWithUndo = useUndoableSave();
  const [tickedFields, setTickedFields] = useState<BatchField[]>([]);
  const [progress, setProgress] = useState<number | null>(null);

  // Read when needed, because a sync can change or delete a listing while the form is open.
  const getListings = () =>
    listingIds.flatMap(id => selectListing(store.getState(), mode, id) ?? []);

  const checkListings = (values: FormValues): FormErrors => {
    const failures = findBatchFailures(getListings(), parseFields(values, tickedFields));
    if (failures.length === 0) return {};
    const [{ listing, field, issue }] = failures;
    const message = t('editor.batch.failure', {
      count: failures.length,
      listing: identifyListing(listing, t, formatters),
      reason:
        issue.code === 'usedCarDiscount'
          ? t('editor.batch.usedCarDiscount')
          : getIssueMessage(issue, t),
    });
    return { [field]: message };
  };
  const saveChanges = (values: FormValues) => {
    const edits = buildBatchEdits(getListings(), parseFields(values, tickedFields));
    const message = t('editor.batch.saved', { count: edits.length });
    return saveWithUndo(message, () => edits, setProgress).finally(() => setProgress(null));
  };

  return (
    <FormScreen
      mode={mode}
      title={t('editor.batch.title', { count: listingIds.length })}
      startValues={BLANK_VALUES}
      unchangedValues={BLANK_VALUES}
      getFieldNames={() => tickedFields}
      getOtherErrors={checkListings}
      onSave={saveChanges}
      footer={
        <SubmitButton
          label={
            progress === null
              ? t('editor.batch.apply', { count: listingIds.length })
              : t('editor.batch.progress', { percent: Math.round(progress * 100) })
          }
          isDisabled={tickedFields.length === 0}
          onSaved={() => navigation.goBack()}
          style={styles.button}
        />
      }
    >
      <AppText variant="caption" color={colors.secondaryText} style={styles.hint}>
        {t('editor.batch.hint')}
      </AppText>
      <Panel>
        {BATCH_FIELDS[mode].map(name => (
          <BatchFieldRow
            key={name}
            name={name}
            isTicked={tickedFields.includes(name)}
            onToggle={() => setTickedFields(xor(tickedFields, [name]))}
          />
        ))}
      </Panel>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
  button: { flex: 1 },
});
