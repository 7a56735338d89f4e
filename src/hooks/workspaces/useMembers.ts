import { useCallback, useEffect, useState } from 'react';

import type { LocalWorkspace } from '../../domain/workspaces/types';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import type { ApiSchemas } from '../../services/api/types';
import { selectIsOnline } from '../../store/connectivitySlice';
import { fetchMembers } from '../../store/workspaces/workspaceThunks';

interface Members {
  /** Undefined until the first answer. A later failure keeps the last list. */
  members?: ApiSchemas['Member'][];
  error?: unknown;
  reloadMembers: () => void;
}

/** Fetches the members, and again on reconnection or when sync reports another count. */
export function useMembers({ id, memberCount }: LocalWorkspace): Members {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [members, setMembers] = useState<Members['members']>();
  const [error, setError] = useState<unknown>();

  const reloadMembers = useCallback(() => {
    setError(undefined);
    dispatch(fetchMembers(id)).then(setMembers, setError);
  }, [dispatch, id]);
  useEffect(reloadMembers, [reloadMembers, isOnline, memberCount]);

  return { members, error, reloadMembers };
}
