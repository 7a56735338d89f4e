import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { hasApiErrorCode } from '../../services/api/errors';
import { selectIsPro } from '../../store/account/accountSlice';
import { createWorkspace, joinWorkspace } from '../../store/workspaces/workspaceThunks';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { showToast } from '../ui/ToastHost';
import { JoinSheet } from './JoinSheet';
import { WorkspaceNameSheet } from './WorkspaceNameSheet';

/** The id is chosen once, so that a retry after a lost response creates no second workspace. */
type Sheet = { kind: 'create'; workspaceId: string } | { kind: 'join' };

export function AddWorkspacePanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const [sheet, setSheet] = useState<Sheet | null>(null);

  const openSheet = (nextSheet: Sheet) =>
    isPro ? setSheet(nextSheet) : navigation.navigate('Paywall');
  const closeSheet = () => setSheet(null);
  const handleLapse = (error: unknown) => {
    if (!hasApiErrorCode(error, 'proRequired')) throw error;
    closeSheet();
    navigation.navigate('Paywall');
  };
  const submitName = async (workspaceId: string, name: string) => {
    await dispatch(createWorkspace(workspaceId, name));
    navigation.navigate('WorkspaceDetail', { workspaceId });
  };
  const submitCode = async (code: string) => {
    const { name } = await dispatch(joinWorkspace(code));
    closeSheet();
    showToast({ tone: 'success', message: t('sync.workspace.join.joined', { name }) });
  };

  return (
    <>
      <Panel>
        <Row
          icon={Plus}
          label={t('sync.workspace.create.action')}
          description={t('sync.workspace.create.description')}
          onPress={() => openSheet({ kind: 'create', workspaceId: createUuid() })}
        />
        <Row
          icon={Ticket}
          label={t('sync.workspace.join.action')}
          description={t('sync.workspace.join.description')}
          onPress={() => openSheet({ kind: 'join' })}
        />
      </Panel>
      {sheet?.kind === 'create' && (
        <WorkspaceNameSheet
          title={t('sync.workspace.create.action')}
          confirmLabel={t('sync.workspace.create.confirm')}
          onSubmit={name => submitName(sheet.workspaceId, name).catch(handleLapse)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'join' && (
        <JoinSheet onSubmit={code => submitCode(code).catch(handleLapse)} onClose={closeSheet} />
      )}
    </>
  );
}
