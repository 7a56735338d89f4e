import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** The entries of `values` that differ from `savedValues`. Null and absent are the same blank. */
export function pickChangedValues<Values extends object>(
  values: Values,
  savedValues: Partial<Values>,
): Partial<Values> {
  return pickBy(
    values,
    (value, name) => !isEqual(value ?? null, savedValues[name as keyof Values] ?? null),
  );
}
