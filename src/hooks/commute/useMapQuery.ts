import { useEffect, useMemo, useReducer, useState } from 'react';

import { selectIsOnline } from '../../store/connectivitySlice';
import type { AppThunk } from '../../store/types';
import { useAppDispatch, useAppSelector } from '../storeHooks';

export type MapQuery<Data> = (signal: AbortSignal) => AppThunk<Promise<Data>>;

export interface MapQueryResult<Data> {
  /** While loading, this is still the previous query's data. */
  data?: Data;
  error?: unknown;
  isLoading: boolean;
  retry: () => void;
}

/**
 * Runs the memoised `query` once it has not changed for `delayMs`, and again when connectivity
 * changes. A superseded request is aborted.
 */
export function useMapQuery<Data>(
  query: MapQuery<Data> | null,
  delayMs: number = 0,
): MapQueryResult<Data> {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const request = useMemo(
    () => query && { query, isOnline, retryCount },
    [query, isOnline, retryCount],
  );
  const [result, setResult] = useState<{ request?: object; data?: Data; error?: unknown }>({});

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const timeout = setTimeout(async () => {
      const outcome = await dispatch(request.query(controller.signal)).then(
        data => ({ data }),
        error => ({ error }),
      );
      if (!controller.signal.aborted) setResult({ request, ...outcome });
    }, delayMs);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [delayMs, dispatch, request]);

  if (!request) return { isLoading: false, retry };
  const isLoading = result.request !== request;
  return { data: result.data, error: isLoading ? undefined : result.error, isLoading, retry };
}
