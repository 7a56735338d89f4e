import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import noop from 'lodash/noop';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormValues } from '../../domain/forms/formValues';
import { useAppDispatch, useAppStore } from '../../hooks/storeHooks';
import { useErrorToast } from '../../hooks/useAsyncAction';
import { usePriceScale } from '../../hooks/forms/usePriceScale';
import type { Draft } from '../../services/storage/drafts';
import type { DraftSource } from '../../store/drafts/createDrafts';
import { loadDraft, removeDraft, saveDraft } from '../../store/drafts/draftThunks';
import { discardUnsavedPhotos } from '../../store/photos/photoThunks';
import { selectActiveWorkspaceId } from '../../store/workspaces/workspacesSlice';
import { FormScreen, type FormScreenProps } from '../form/FormScreen';
import { FormSlice } from '../form/FormSlice';
import { SourceTextCard } from '../textImport/SourceTextCard';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { StatusView } from '../ui/StatusView';

interface Props extends FormScreenProps {
  /** Read once, when the editor opens. */
  source: DraftSource;
  onSave: (draft: Draft) => Promise<void>;
}

/** `draft` is null if the record to edit does not exist. */
interface Session {
  draft: Draft | null;
  isRestored: boolean;
}

/** A form whose every change is stored as a draft, so that it survives the app being killed. */
export function DraftEditor({ source, onSave, children, ...screenProps }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const priceScale = usePriceScale();
  const [session, setSession] = useState<Session | null>(null);

  const createDraft = (): Draft | null => {
    const state = store.getState();
    const draft = source.createDraft(state, priceScale);
    return draft && { ...draft, workspaceId: selectActiveWorkspaceId(state) };
  };
  const startSession = useEffectEvent(async () => {
    const newDraft = createDraft();
    const storedDraft =
      newDraft && (await dispatch(loadDraft(source.restorableNames)).catch(showError));
    setSession({ draft: storedDraft || newDraft, isRestored: !!storedDraft });
  });
  useEffect(() => {
    startSession();
  }, []);

  if (!session?.draft) {
    return (
      <Screen mode={screenProps.mode} title={screenProps.title} exitKind="close" backdrop="form">
        {session && (
          <StatusView
            icon={FileX}
            title={t('editor.missingRecord')}
            message={t('editor.missingRecordHint')}
          />
        )}
      </Screen>
    );
  }

  const { draft, isRestored } = session;
  // The form still holds the values if one of these writes fails, and Save reports the failure.
  const updateDraft = (values: FormValues, hasChanges: boolean) =>
    dispatch(hasChanges ? saveDraft({ ...draft, values }) : removeDraft(draft)).catch(noop);
  const discardDraft = ({ photos }: Pick<FormValues, 'photos'>) =>
    Promise.all([dispatch(removeDraft(draft)), dispatch(discardUnsavedPhotos(photos))]).catch(noop);

  const saveValues = async (values: FormValues) => {
    await onSave({ ...draft, values });
    await dispatch(removeDraft(draft)).catch(noop);
  };
  const startAfresh = (values: Pick<FormValues, 'photos'>) => {
    discardDraft(values);
    setSession({ draft: createDraft(), isRestored: false });
  };

  return (
    <FormScreen
      key={String(isRestored)}
      {...screenProps}
      startValues={draft.values}
      unchangedValues={draft.initialValues}
      onSave={saveValues}
      onChange={updateDraft}
      onDiscard={discardDraft}
      onKeepDraft={values => dispatch(saveDraft({ ...draft, values }))}
    >
      {isRestored && (
        <FormSlice names={['photos']}>
          {({ values }) => (
            <Notice
              icon={FileClock}
              message={t('editor.draft.restored')}
              action={{ label: t('editor.draft.discard'), onPress: () => startAfresh(values) }}
            />
          )}
        </FormSlice>
      )}
      {draft.prefill && <SourceTextCard prefill={draft.prefill} />}
      {children}
    </FormScreen>
  );
}
