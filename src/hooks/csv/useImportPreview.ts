import { useEffect, useState } from 'react';

import type { ImportSettings } from '../../domain/csv/import/types';
import type { CsvTable } from '../../domain/csv/table/readTable';
import { previewImport, type ImportPreview } from '../../store/csv/previewImport';
import { useAppDispatch } from '../storeHooks';
import { useErrorToast } from '../useAsyncAction';

interface PreviewState {
  /** The latest finished preview. It stays while the next is computed, so the screen does not jump. */
  preview: ImportPreview | null;
  /** Whether `preview` was computed for the current settings. */
  isCurrent: boolean;
  progress: number;
}

export function useImportPreview(table: CsvTable, settings: ImportSettings): PreviewState {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [result, setResult] = useState<{ preview: ImportPreview; settings: ImportSettings } | null>(
    null,
  );
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    // Each new value renders the screen, so progress advances in tenths.
    const onProgress = (fraction: number) => setProgress(Math.floor(fraction * 10) / 10);
    setProgress(0);
    dispatch(previewImport(table, settings, { signal, onProgress })).then(preview => {
      if (!signal.aborted) setResult({ preview, settings });
    }, showError);
    return () => controller.abort();
  }, [dispatch, showError, table, settings]);

  return {
    preview: result?.settings.mode === settings.mode ? result.preview : null,
    isCurrent: result?.settings === settings,
    progress,
  };
}
