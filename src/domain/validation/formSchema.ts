import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { z } from 'zod';

import { FIELD_RULES, type FieldRule } from '../../../common/records/fieldRules';
import type { ExtraCost } from '../../../common/records/types';
import {
  validateFields,
  validateValue,
  type ValueIssue,
} from '../../../common/records/validateFields';
import {
  AMOUNT,
  FORM_FIELD_RULES,
  NUMBER_FORMATS,
  PLAIN_NUMBER,
  type FieldName,
  type NumberFormat,
} from '../forms/formFields';
import {
  getFieldScale,
  type ExtraCostRow,
  type FieldValues,
  type FormValues,
} from '../forms/formValues';

export type FormIssue = ValueIssue | { code: 'notNumber' | 'invalidLink' | 'askingAboveNewPrice' };

/** By field name. The key of a cost row's issue is a path such as `extraCosts.0.label`. */
export type FormIssues = Record<string, FormIssue>;

export const EXTRA_COSTS_RULE = FIELD_RULES.home.extraCosts as Extract<FieldRule, { kind: 'list' }>;
const COST_RULES = (EXTRA_COSTS_RULE.item as Extract<FieldRule, { kind: 'object' }>).fields;

/** Null for a blank, and NaN for a number that cannot be read. */
export function parseText(
  text: string,
  rule: FieldRule,
  format: NumberFormat,
  scale: number,
): unknown {
  if (text === '') return null;
  if (rule.kind === 'number' || rule.kind === 'year') return format.parse(text, scale) ?? NaN;
  return rule.kind === 'boolean' ? text === 'true' : text;
}

export function findIssue(value: unknown, rule: FieldRule, scale: number): FormIssue | null {
  if (Number.isNaN(value)) return { code: 'notNumber' };
  const issue = validateValue(rule, value);
  if (issue?.code === 'outOfRange') {
    return { ...issue, min: issue.min / scale, max: issue.max / scale };
  }
  return issue?.code === 'invalidValue' && rule === FORM_FIELD_RULES.sourceUrl
    ? { code: 'invalidLink' }
    : issue;
}

function addIssue(context: z.RefinementCtx, issue: FormIssue | null, path: string[] = []): void {
  if (issue) context.addIssue({ code: 'custom', params: issue, path });
}

function createTextSchema(rule: FieldRule, format = PLAIN_NUMBER, scale = 1): z.ZodType {
  return z
    .string()
    .trim()
    .transform(text => parseText(text, rule, format, scale))
    .superRefine((value, context) => addIssue(context, findIssue(value, rule, scale)));
}

const getFieldSchema = memoize(
  (name: FieldName, priceScale: number) =>
    createTextSchema(FORM_FIELD_RULES[name], NUMBER_FORMATS[name], getFieldScale(name, priceScale)),
  (name, priceScale) => `${name}/${priceScale}`,
);

const COST_ROW_SCHEMA = z.object({
  label: createTextSchema(COST_RULES.label),
  amount: createTextSchema(COST_RULES.amount, AMOUNT),
  period: createTextSchema(COST_RULES.period),
});

function isBlankRow({ label, amount }: ExtraCostRow): boolean {
  return `${label}${amount}`.trim() === '';
}

function checkFieldPairs(values: FieldValues, context: z.RefinementCtx): void {
  const issues = [
    ...validateFields('home', pick(values, 'floor', 'totalFloors')),
    ...validateFields('car', pick(values, 'guidePrice', 'discount')),
  ];
  issues.forEach(issue => addIssue(context, issue, [issue.field]));
  if ((values.askingPrice ?? 0) > (values.newCarPrice ?? Infinity)) {
    addIssue(context, { code: 'askingAboveNewPrice' }, ['newCarPrice']);
  }
}

/** The first issue of each of `names` and of the cost rows. Empty if the form can be saved. */
export function validateForm(values: FormValues, names: readonly FieldName[]): FormIssues {
  const fieldSchemas = Object.fromEntries(
    names.map(name => [name, getFieldSchema(name, values.priceScale)]),
  );
  const schema = z
    .object({ ...fieldSchemas, extraCosts: z.array(COST_ROW_SCHEMA.optional()) })
    .superRefine((parsedValues, context) => checkFieldPairs(parsedValues as FieldValues, context));
  const extraCosts = values.extraCosts.map(row => (isBlankRow(row) ? undefined : row));

  const issues: FormIssues = {};
  for (const issue of schema.safeParse({ ...values, extraCosts }, { jitless: true }).error
    ?.issues ?? []) {
    issues[issue.path.join('.')] ??=
      issue.code === 'custom' ? (issue.params as FormIssue) : { code: 'invalidValue' };
  }
  return issues;
}

/** The stored values of `names`. A blank field is null, and an invalid one is absent. */
export function parseFields<Name extends FieldName>(
  values: Partial<FormValues> & Pick<FormValues, 'priceScale'>,
  names: readonly Name[],
): Pick<FieldValues, Name> {
  const results = names
    .filter(name => name in values)
    .map(name => [name, getFieldSchema(name, values.priceScale).safeParse(values[name])] as const);
  const validEntries = results.flatMap(([name, result]) =>
    result.success ? [[name, result.data]] : [],
  );
  return Object.fromEntries(validEntries);
}

/** The valid rows, or null if there are none. */
export function parseExtraCosts(rows: readonly ExtraCostRow[]): ExtraCost[] | null {
  const costs = rows.flatMap(row => {
    const cost = COST_ROW_SCHEMA.safeParse(row, { jitless: true }).data as ExtraCost | undefined;
    return cost
      ? [{ ...cost, amount: row.isSubsidy ? 0 - Math.abs(cost.amount) : cost.amount }]
      : [];
  });
  return costs.length > 0 ? costs : null;
}
