import type { Mode } from '../../../common/records/enums';
import { validateFields, validateValue } from '../../../common/records/validateFields';
import { getImportRules, type Findings, type ImportValues } from './fields';

/** The response of `POST /import`. `spans[key]` is `[start, end]` in the submitted text. */
export interface Extraction {
  fields: Partial<ImportValues>;
  spans: Record<string, number[]>;
}

/** The keys that contradict another field: a floor above the total, a discount above the price. */
function findConflictingKeys({ floor, totalFloors, guidePrice, discount }: Findings): string[] {
  const issues = [
    ...validateFields('home', { floor: floor?.value, totalFloors: totalFloors?.value }),
    ...(guidePrice
      ? validateFields('car', { guidePrice: guidePrice.value, discount: discount?.value })
      : []),
  ];
  return issues.map(issue => issue.field);
}

/** Keeps the findings that belong to `mode` and that the editor would accept. */
export function keepValidFindings(mode: Mode, findings: Findings): Findings {
  const valid: Findings = Object.fromEntries(
    getImportRules(mode)
      .filter(([key, rule]) => findings[key] && validateValue(rule, findings[key].value) === null)
      .map(([key]) => [key, findings[key]]),
  );
  const conflictingKeys = findConflictingKeys(valid);
  return Object.fromEntries(
    Object.entries(valid).filter(([key]) => !conflictingKeys.includes(key)),
  );
}

export function createExtraction(findings: Findings): Extraction {
  const entries = Object.entries(findings);
  return {
    fields: Object.fromEntries(entries.map(([key, { value }]) => [key, value])),
    spans: Object.fromEntries(entries.map(([key, { start, end }]) => [key, [start, end]])),
  };
}
