import { LIMITS } from '../../../common/limits';
import type { Mode } from '../../../common/records/enums';
import { createPrefill } from '../../domain/textImport/createPrefill';
import type { ListingPrefill } from '../../domain/textImport/types';
import type { ApiRequest, ApiResponse } from '../../services/api/types';
import { readDocument, writeDocument } from '../../services/storage/documents';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk } from '../types';

const DRAFT_KEY = 'textImportDraft';

interface ImportDraft {
  text: string;
}

/** Sends `text` to the server's extractor. Rejects with an ApiError. */
export function extractListing(mode: Mode, text: string): AppThunk<Promise<ListingPrefill>> {
  return async (_dispatch, getState, { apiClient }) => {
    const body: ApiRequest<'importText'> = { mode, text };
    const { data } = await apiClient.post<ApiResponse<'importText'>>('/import', body);
    return createPrefill(mode, text, data, selectSettings(getState()).cityCode);
  };
}

export function loadImportDraft(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { adapters, enqueueWrite }) => {
    const draft = await enqueueWrite(() => readDocument<ImportDraft>(adapters.storage, DRAFT_KEY));
    return draft?.text ?? '';
  };
}

/** Text over the limit is not stored: it cannot be imported, and may be too large to read back. */
export function saveImportDraft(text: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { adapters, enqueueWrite }) => {
    const draft: ImportDraft = { text: text.length > LIMITS.importTextLength ? '' : text };
    return enqueueWrite(() => writeDocument(adapters.storage, DRAFT_KEY, draft));
  };
}
