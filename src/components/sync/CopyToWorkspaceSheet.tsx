import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../constants/theme';
import type { LocalWorkspace } from '../../domain/workspaces/types';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useWorkspaceName } from '../../hooks/workspaces/useWorkspaceName';
import { useWorkspaceSummaries } from '../../hooks/workspaces/useWorkspaceSummaries';
import { copyListingsToWorkspace } from '../../store/workspaces/copyThunks';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { showToast } from '../ui/ToastHost';
import { WorkspaceRow } from '../workspaces/WorkspaceRow';

interface Props {
  listingIds: string[];
  onClose: () => void;
  /** Called after `onClose` if the listings were copied. */
  onCopied?: () => void;
}

/** Mount it to show it. */
export function CopyToWorkspaceSheet({ listingIds, onClose, onCopied }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getName = useWorkspaceName();
  const { runAction, isRunning } = useAsyncAction();
  const targets = useWorkspaceSummaries().filter(
    ({ workspace, isActive }) => !isActive && !workspace.isReadOnly,
  );
  const [selectedId, setSelectedId] = useState<string>();
  const selected = (
    targets.length === 1 ? targets[0] : targets.find(({ workspace }) => workspace.id === selectedId)
  )?.workspace;

  const copyListings = async (workspace: LocalWorkspace) => {
    const count = await dispatch(copyListingsToWorkspace(listingIds, workspace.id));
    const name = getName(workspace);
    onClose();
    onCopied?.();
    showToast(
      count > 0
        ? { tone: 'info', message: t('sync.workspace.copy.missingPhotos', { name, count }) }
        : { tone: 'success', message: t('sync.workspace.copy.done', { name }) },
    );
  };

  return (
    <BottomSheet
      isVisible
      title={t('sync.workspace.copy.title', { count: listingIds.length })}
      onClose={onClose}
    >
      {targets.length === 0 ? (
        <>
          <AppText color={colors.secondaryText}>{t('sync.workspace.copy.noTarget')}</AppText>
          <Button label={t('common.confirm')} variant="secondary" onPress={onClose} />
        </>
      ) : (
        <>
          <Panel footnote={t('sync.workspace.copy.message')}>
            {targets.map(summary => (
              <WorkspaceRow
                key={summary.workspace.id}
                summary={summary}
                isChecked={summary.workspace === selected}
                onPress={() => setSelectedId(summary.workspace.id)}
              />
            ))}
          </Panel>
          <Button
            label={t('sync.workspace.copy.confirm')}
            isDisabled={!selected}
            isLoading={isRunning}
            onPress={() => selected && runAction(() => copyListings(selected))}
          />
        </>
      )}
    </BottomSheet>
  );
}
