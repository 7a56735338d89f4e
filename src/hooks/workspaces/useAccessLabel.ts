import { useTranslation } from 'react-i18next';

import type { LocalWorkspace } from '../../domain/workspaces/types';
import { useAppSelector } from '../storeHooks';
import { selectInactiveStatus } from '../../store/sync/syncSelectors';

/** Who shares the workspace, or else why it does not sync. */
export function useAccessLabel(workspace: LocalWorkspace): string {
  const { t } = useTranslation();
  const inactiveStatus = useAppSelector(state => selectInactiveStatus(state, workspace));
  if (inactiveStatus) return t(`sync.status.${inactiveStatus}`);
  const count = workspace.memberCount;
  return count > 1 ? t('sync.workspace.members', { count }) : t('sync.workspace.private');
}
