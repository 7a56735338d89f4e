import Trash2 from 'lucide-react-native/icons/trash-2';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { DestinationFields } from '../../components/commute/DestinationFields';
import { LeaveSheet } from '../../components/form/LeaveSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDestinationForm } from '../../hooks/commute/useDestinationForm';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useUndoToast } from '../../hooks/useUndoToast';
import { deleteDestination, saveDestination } from '../../store/commute/commuteThunks';
import { selectDestinations } from '../../store/records/recordSelectors';
import type { RootScreenProps } from '../../types/navigation';

export function DestinationEditorScreen({
  navigation,
  route,
}: RootScreenProps<'DestinationEditor'>): ReactElement {
  const { destinationId, mode } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { runAction, isRunning } = useAsyncAction();
  const destination = useAppSelector(state =>
    selectDestinations(state).find(({ id }) => id === destinationId),
  );
  const form = useDestinationForm(destination?.fields);
  const guard = useDiscardGuard(!isEmpty(form.changedFields));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const closeScreen = () => {
    guard.allowLeaving();
    navigation.goBack();
  };
  const handleSave = () => {
    setHasSubmitted(true);
    if (form.issues.length > 0) return;
    runAction(async () => {
      await dispatch(saveDestination(destinationId ?? createUuid(), form.changedFields));
      closeScreen();
    });
  };
  const handleDelete = ({ id, fields }: NonNullable<typeof destination>) =>
    runAction(async () => {
      const undoDeletion = await dispatch(deleteDestination(id));
      showUndoToast(t('commute.destinations.deleted', { name: fields.name }), undoDeletion);
      closeScreen();
    });

  return (
    <Screen
      mode={mode}
      title={t(destinationId ? 'commute.editor.editTitle' : 'commute.destinations.add')}
      exitKind="close"
      backdrop="form"
      actions={
        destination && (
          <IconButton
            label={t('commute.editor.delete')}
            icon={Trash2}
            onPress={() => handleDelete(destination)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={isRunning}
          onPress={handleSave}
          style={styles.saveButton}
        />
      }
    >
      <DestinationFields form={form} showsErrors={hasSubmitted} suggestsNames={!destinationId} />
      {guard.isAsking && <LeaveSheet onDiscard={guard.discardChanges} onStay={guard.keepEditing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
