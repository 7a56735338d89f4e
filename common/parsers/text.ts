// NFKC changes neither ASCII nor common ideographs, and it is a slow platform call on Hermes.
const NFKC_CANDIDATE_PATTERN = /[^ -~\u4e00-\u9fff]/;
const MISSING_VALUE_PATTERN =
  /^(?:[-—_/\\?*.]*|暂无.{0,4}|未知.{0,2}|不详|待定|[价售]格?待定|面议|没有?数据|无(?:数据|信息|资料)|未(?:填写?|提供|公布)|空|null|none|nan|nil|#?n\/?a|unknown|undefined|tbd|\\n|\[\])$/;

/** Folds width, case and runs of white space. `㎡` and `m²` become `m2`. */
export function foldText(text: string): string {
  const normalizedText = NFKC_CANDIDATE_PATTERN.test(text) ? text.normalize('NFKC') : text;
  return normalizedText.toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Whether `text` is blank or a placeholder for no data, such as 暂无数据, 未知 or null. */
export function isMissingValue(text: string): boolean {
  return MISSING_VALUE_PATTERN.test(foldText(text));
}

/** Patterns for folded text with their values. The first match wins. */
export type Vocabulary<Value> = readonly (readonly [RegExp, Value])[];

export function findInVocabulary<Value>(text: string, vocabulary: Vocabulary<Value>): Value | null {
  const foldedText = foldText(text);
  return vocabulary.find(([pattern]) => pattern.test(foldedText))?.[1] ?? null;
}
