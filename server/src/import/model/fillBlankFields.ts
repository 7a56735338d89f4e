import type { Logger } from 'pino';
import { normalizeText } from '../../../../common/normalizeText';
import type { Mode } from '../../../../common/records/enums';
import type { LanguageModelConfig } from '../../config';
import { keepValidFindings } from '../extraction';
import { getImportRules, type Findings, type ImportKey } from '../fields';
import type { Finding } from '../text/findings';
import { requestChatCompletion } from './chatCompletion';
import { createAnswerSchema, createInstructions, getEvidenceKey } from './prompt';

/** Names that are copied from the text, so a value that its evidence does not contain is invented. */
// prettier-ignore
const VERBATIM_KEYS: ReadonlySet<ImportKey> = new Set([
  'cityName', 'district', 'communityName', 'street', 'metroStation', 'schoolDistrict', 'listingNo', 'agent',
  'sourceUrl', 'trim', 'colour', 'dealer',
] as const);

function readFinding(
  answer: Record<string, unknown>,
  key: ImportKey,
  text: string,
): Finding<unknown> | undefined {
  const [value, evidence] = [answer[key], answer[getEvidenceKey(key)]];
  if (value == null || typeof evidence !== 'string' || evidence.trim() === '') return undefined;
  if (typeof value === 'string' && value.trim() === '') return undefined;
  if (VERBATIM_KEYS.has(key) && !normalizeText(evidence).includes(normalizeText(String(value)))) {
    return undefined;
  }
  const start = text.indexOf(evidence);
  return start < 0 ? undefined : { value, start, end: start + evidence.length };
}

/** Adds `finding` unless it is invalid, or would invalidate a field that is already there. */
function addIfValid(
  mode: Mode,
  findings: Findings,
  key: ImportKey,
  finding: Finding<unknown>,
): Findings {
  const merged = keepValidFindings(mode, { ...findings, [key]: finding });
  return Object.keys(merged).length > Object.keys(findings).length ? merged : findings;
}

/** Asks the operator's model for the fields that `findings` lacks. On any failure, returns `findings`. */
export async function fillBlankFields(
  { mode, text }: { mode: Mode; text: string },
  findings: Findings,
  config: LanguageModelConfig,
  logger: Logger,
): Promise<Findings> {
  const blankRules = getImportRules(mode).filter(([key]) => !findings[key]);
  const result = await requestChatCompletion(config, {
    instructions: createInstructions(mode, blankRules),
    answerSchema: createAnswerSchema(blankRules),
    text,
  });
  if ('reason' in result) {
    logger.warn({ reason: result.reason }, 'Language model request failed');
    return findings;
  }
  return blankRules.reduce((merged, [key]) => {
    const finding = readFinding(result.answer, key, text);
    return finding ? addIfValid(mode, merged, key, finding) : merged;
  }, findings);
}
