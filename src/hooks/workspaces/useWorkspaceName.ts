import { useTranslation } from 'react-i18next';

import type { LocalWorkspace } from '../../domain/workspaces/types';

/** Returns a function that gives a workspace's name, or the default name if it has none. */
export function useWorkspaceName(): (workspace: LocalWorkspace | undefined) => string {
  const { t } = useTranslation();
  return workspace => workspace?.name ?? t('sync.workspace.defaultName');
}
