import isNil from 'lodash/isNil';
import mapValues from 'lodash/mapValues';

import type { FactorKey, Mode } from '../../../common/records/enums';
import {
  PREFERENCES_ID,
  type PreferencesValues,
  type WeightSetValues,
} from '../../../common/records/types';
import { clearDefaultPreferences } from '../../domain/preferences';
import type { RecordEdit, WorkspaceRecords } from '../../domain/records/types';
import { getDefaultWeight } from '../../domain/scoring/weights';
import { saveRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';

/** Drops an edit that would create a record with nothing in it. */
function omitBlankRecord(records: WorkspaceRecords, edit: RecordEdit): RecordEdit[] {
  const isBlank = !records[edit.type].has(edit.id) && Object.values(edit.fields).every(isNil);
  return isBlank ? [] : [edit];
}

/** A weight that equals its default is cleared, not stored. */
export function saveWeights(mode: Mode, changes: WeightSetValues): AppThunk {
  const fields = mapValues(changes, (weight, factorKey) =>
    weight === getDefaultWeight(factorKey as FactorKey) ? null : weight,
  );
  return saveRecords(records => omitBlankRecord(records, { type: 'weightSet', id: mode, fields }));
}

/** Null resets a preference. One that equals its default is cleared, not stored. */
export function savePreferences(changes: PreferencesValues): AppThunk {
  return saveRecords(records => {
    const stored = records.preferences.get(PREFERENCES_ID)?.fields ?? {};
    const fields = clearDefaultPreferences(stored, changes);
    return omitBlankRecord(records, { type: 'preferences', id: PREFERENCES_ID, fields });
  });
}
