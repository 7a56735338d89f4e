import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommunityFields } from '../../components/communities/CommunityFields';
import { DraftEditor } from '../../components/editors/DraftEditor';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Panel } from '../../components/ui/Panel';
import { showToast } from '../../components/ui/ToastHost';
import { buildCommunityEdit } from '../../domain/forms/communityForm';
import { COMMUNITY_FIELDS } from '../../domain/forms/formFields';
import { useAppDispatch } from '../../hooks/storeHooks';
import { getCommunitySource } from '../../store/drafts/createDrafts';
import type { Draft } from '../../services/storage/drafts';
import { saveRecords } from '../../store/records/recordThunks';
import type { RootScreenProps } from '../../types/navigation';

export function CommunityEditorScreen({
  route,
  navigation,
}: RootScreenProps<'CommunityEditor'>): ReactElement {
  const { communityId, mode = 'buy' } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const saveCommunity = ({ workspaceId, values }: Draft) =>
    dispatch(saveRecords(records => [buildCommunityEdit(values, records)], { workspaceId }));
  const closeEditor = () => {
    showToast({ message: t('common.saved') });
    navigation.goBack();
  };

  return (
    <DraftEditor
      mode={mode}
      title={t('community.editTitle')}
      source={getCommunitySource(communityId)}
      getFieldNames={() => COMMUNITY_FIELDS}
      onSave={saveCommunity}
      footer={<SubmitButton label={t('common.save')} onSaved={closeEditor} style={styles.button} />}
    >
      <Panel>
        <TextField name="name" label={t('community.name')} placeholder={t('editor.required')} />
      </Panel>
      <CommunityFields title={t('community.sharedFields')} />
    </DraftEditor>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
