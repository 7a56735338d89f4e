import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { FIELD_RULES } from '../../../common/records/fieldRules';
import type { RecordType, ValuesByType } from '../../../common/records/types';
import type { StoredRecord } from '../records/types';

/** What a copy of `record` starts with. It leaves out fields from a newer app, which would not validate. */
export function getCopyableFields<Type extends RecordType>(
  record: StoredRecord<Type>,
): ValuesByType[Type] {
  const knownFields = pick(record.fields, Object.keys(FIELD_RULES[record.type]));
  return omit(knownFields, ['createdAt', 'deletedAt', 'purgedAt']) as unknown as ValuesByType[Type];
}
