import { FIELD_RULES, type FieldRule } from './fieldRules';
import type { RecordType, UntypedFields } from './types';

/** Why a value is invalid. The app translates it; `describeFieldIssue` gives technical English. */
export type ValueIssue =
  | { code: 'required' | 'invalidValue' | 'notInteger' | 'notPositive' | 'unknownField' }
  | { code: 'floorAboveTotal' | 'discountNotBelowGuidePrice' }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'tooLong'; max: number };

export type FieldIssue = ValueIssue & { field: string };

const INVALID_VALUE: ValueIssue = { code: 'invalidValue' };
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;
// PostgreSQL's jsonb rejects U+0000 and lone surrogates. With the `u` flag, a pair does not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

export function isTimestamp(value: unknown): value is string {
  if (typeof value !== 'string' || !TIMESTAMP_PATTERN.test(value)) return false;
  // Date rolls a day that does not exist over into the next month.
  return new Date(value).getUTCDate() === Number(value.slice(8, 10));
}

function isCalendarDate(value: unknown): boolean {
  return (
    typeof value === 'string' && DATE_PATTERN.test(value) && isTimestamp(`${value}T00:00:00.000Z`)
  );
}

function validateText(
  rule: Extract<FieldRule, { kind: 'text' }>,
  value: unknown,
): ValueIssue | null {
  if (typeof value !== 'string' || UNSTORABLE_CHARACTER_PATTERN.test(value)) return INVALID_VALUE;
  if (rule.isRequired && value.trim() === '') return { code: 'required' };
  if (value.length > rule.maxLength) return { code: 'tooLong', max: rule.maxLength };
  return rule.pattern && !rule.pattern.test(value) ? INVALID_VALUE : null;
}

function validateNumber(
  rule: Extract<FieldRule, { kind: 'number' }>,
  value: unknown,
): ValueIssue | null {
  if (typeof value !== 'number' || !Number.isFinite(value)) return INVALID_VALUE;
  if (rule.isPositive && value <= 0) return { code: 'notPositive' };
  if (value < rule.min || value > rule.max) {
    return { code: 'outOfRange', min: rule.min, max: rule.max };
  }
  return rule.isInteger && !Number.isInteger(value) ? { code: 'notInteger' } : null;
}

function validateList(
  rule: Extract<FieldRule, { kind: 'list' }>,
  value: unknown,
): ValueIssue | null {
  if (!Array.isArray(value) || value.some(item => item == null)) return INVALID_VALUE;
  if (value.length > rule.maxLength) return { code: 'tooLong', max: rule.maxLength };
  return value.map(item => validateValue(rule.item, item)).find(issue => issue !== null) ?? null;
}

function validateObject(rules: Record<string, FieldRule>, value: unknown): ValueIssue | null {
  if (typeof value !== 'object' || Array.isArray(value)) return INVALID_VALUE;
  const fields = value as UntypedFields;
  const issues = [...findMissingFields(rules, fields), ...validateEachField(rules, fields)];
  return issues.length > 0 ? INVALID_VALUE : null;
}

/** Returns the issue of one value, or null if it is valid. Null and undefined are blank. */
export function validateValue(rule: FieldRule, value: unknown): ValueIssue | null {
  if (value == null) return rule.isRequired ? { code: 'required' } : null;
  switch (rule.kind) {
    case 'text':
      return validateText(rule, value);
    case 'number':
      return validateNumber(rule, value);
    case 'year': {
      const max = new Date().getFullYear() + rule.maxYearsAhead;
      return validateNumber({ kind: 'number', min: rule.min, max, isInteger: true }, value);
    }
    case 'enum':
      return rule.values.includes(value as string) ? null : INVALID_VALUE;
    case 'boolean':
      return typeof value === 'boolean' ? null : INVALID_VALUE;
    case 'date':
      return isCalendarDate(value) ? null : INVALID_VALUE;
    case 'timestamp':
      return isTimestamp(value) ? null : INVALID_VALUE;
    case 'list':
      return validateList(rule, value);
    case 'object':
      return validateObject(rule.fields, value);
  }
}

function validateEachField(rules: Record<string, FieldRule>, fields: UntypedFields): FieldIssue[] {
  const issues: FieldIssue[] = [];
  for (const field of Object.keys(fields)) {
    const issue: ValueIssue | null = Object.hasOwn(rules, field)
      ? validateValue(rules[field], fields[field])
      : { code: 'unknownField' };
    if (issue) issues.push({ ...issue, field });
  }
  return issues;
}

function findMissingFields(rules: Record<string, FieldRule>, fields: UntypedFields): FieldIssue[] {
  return Object.keys(rules)
    .filter(field => rules[field].isRequired && !(field in fields))
    .map(field => ({ code: 'required', field }));
}

function validateFieldPairs(fields: UntypedFields): FieldIssue[] {
  const { floor, totalFloors, guidePrice, discount, lat, lng } = fields;
  const issues: FieldIssue[] = [];
  if (typeof floor === 'number' && typeof totalFloors === 'number' && floor > totalFloors) {
    issues.push({ code: 'floorAboveTotal', field: 'floor' });
  }
  if (typeof guidePrice === 'number' && typeof discount === 'number' && discount >= guidePrice) {
    issues.push({ code: 'discountNotBelowGuidePrice', field: 'discount' });
  }
  if ((lat == null) !== (lng == null)) {
    issues.push({ code: 'required', field: lat == null ? 'lat' : 'lng' });
  }
  return issues;
}

/** Validates the fields that are present, as in an edit. A required field may be absent, not null. */
export function validateFields(type: RecordType, fields: UntypedFields): FieldIssue[] {
  return [...validateEachField(FIELD_RULES[type], fields), ...validateFieldPairs(fields)];
}

/** Validates the fields of a new record, which must include every required field. */
export function validateNewRecord(type: RecordType, fields: UntypedFields): FieldIssue[] {
  return [...findMissingFields(FIELD_RULES[type], fields), ...validateFields(type, fields)];
}

export function describeFieldIssue(issue: FieldIssue): string {
  switch (issue.code) {
    case 'required':
      return `${issue.field} is required`;
    case 'invalidValue':
      return `${issue.field} has an invalid type or format`;
    case 'notInteger':
      return `${issue.field} must be an integer`;
    case 'notPositive':
      return `${issue.field} must be greater than 0`;
    case 'unknownField':
      return `${issue.field} is not a field of this record type`;
    case 'floorAboveTotal':
      return 'floor must not exceed totalFloors';
    case 'discountNotBelowGuidePrice':
      return 'discount must be less than guidePrice';
    case 'outOfRange':
      return `${issue.field} must be between ${issue.min} and ${issue.max}`;
    case 'tooLong':
      return `${issue.field} must have a length of at most ${issue.max}`;
  }
}
