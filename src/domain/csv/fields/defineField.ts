import { parseDate } from '../../../../common/parsers/date';
import { parseMoney } from '../../../../common/parsers/money';
import { parseQuantity, takeLowerBound } from '../../../../common/parsers/quantity';
import { parseBoolean } from '../../../../common/parsers/words';
import type { Language } from '../../../types/language';
import { escapeText, unescapeText } from '../cellText';
import { createLabel, type CsvField, type Label } from './types';

type Definition = Omit<CsvField, 'read' | 'owns' | 'format'>;
type Parser<Value> = (text: string, scale: number) => Value | null;

/** No number or term is this long, and the limit bounds the parsers' backtracking. */
const MAX_VALUE_LENGTH = 300;
const YES = createLabel('是', 'Yes');
const NO = createLabel('否', 'No');
const BRACKETED_UNIT_PATTERN = /[(（](万?元|万|ps|hp|马力|kw|km|万?公里)(?:\/套)?[)）]$/i;
/** A remark that could hold a unit is not matched, unless the amount has its own: `3850元/月(季付价)`. */
const BRACKETED_REMARK_PATTERN =
  /\s*[(（][^()（）万千元年季天平㎡/]*[)）]$|(?<=\/月)\s*(?:[(（][^()（）]*[)）]|押.付.)$/;
/** Python writes a range as a list, in either order: `[35.49, 24.99]`. */
const NUMBER_PAIR_PATTERN = /^\[(\d+(?:\.\d+)?), (\d+(?:\.\d+)?)\]$/;

export const YUAN = createLabel('元', 'CNY');

export function defineStoredField<Value>(
  definition: Definition,
  parse: Parser<Value>,
  format: (value: Value, language: Language) => string,
): CsvField {
  const read: CsvField['read'] = (cell, scale) => {
    const value = parse(cell, scale);
    return value === null ? null : { [definition.key]: value };
  };
  return { ...definition, read, format, owns: [definition.key] };
}

export function defineParsedField<Value>(
  definition: Definition,
  parse: Parser<Value>,
  format: (value: Value, language: Language) => string,
): CsvField {
  return defineStoredField(
    definition,
    (cell, scale) => (cell.length > MAX_VALUE_LENGTH ? null : parse(cell, scale)),
    format,
  );
}

/** A column that is imported into other fields and never exported, such as `3室2厅`. */
export function defineCombinedField(
  definition: Definition & Pick<CsvField, 'owns'>,
  parse: (text: string) => object | null,
): CsvField {
  return {
    ...definition,
    read: cell =>
      cell.length > MAX_VALUE_LENGTH ? null : (parse(cell) as ReturnType<CsvField['read']>),
  };
}

/** `parse` sees only text that the export did not mark as literal. */
export function defineTextField(
  definition: Definition,
  parse: (text: string) => string | null = text => text,
): CsvField {
  return defineStoredField(definition, cell => unescapeText(cell) ?? parse(cell), escapeText);
}

/** Reads a range as its lower bound, and ignores a remark in brackets, as in `350万(可谈)`. */
export function defineNumberField(definition: Definition, parse: Parser<number>): CsvField {
  const parseCell: Parser<number> = (cell, scale) => {
    const text = cell
      .replace(NUMBER_PAIR_PATTERN, (_, first, second) => String(Math.min(first, second)))
      .replace(BRACKETED_UNIT_PATTERN, '$1')
      .replace(BRACKETED_REMARK_PATTERN, '');
    return parse(takeLowerBound(unescapeText(text) ?? text), scale);
  };
  return defineParsedField(definition, parseCell, String);
}

export function defineMoneyField(definition: Definition): CsvField {
  return defineNumberField({ exportUnit: YUAN, ...definition }, parseMoney);
}

/** A number of rooms or months: `2`, `2室`, `3个月`. */
export function defineCountField(definition: Definition): CsvField {
  return defineNumberField(definition, text =>
    parseQuantity(text, [[/(?:居室|个?月|[室房居厅卫间个])$/, 1]]),
  );
}

export function defineDateField(definition: Definition): CsvField {
  return defineParsedField(definition, parseDate, date => date);
}

export function defineBooleanField(
  definition: Definition,
  parseTerm: (text: string) => boolean | null,
): CsvField {
  return defineParsedField(
    definition,
    cell => parseBoolean(cell) ?? parseTerm(cell),
    (value, language) => (value ? YES : NO)[language],
  );
}

/** Reads each value's stored name and both of its labels, then whatever `parseTerm` knows. */
export function defineEnumField<Value extends string>(
  definition: Definition,
  labels: Record<Value, Label>,
  parseTerm: (text: string) => Value | null,
): CsvField {
  const valueByName = new Map(
    (Object.keys(labels) as Value[]).flatMap(value =>
      [value, labels[value].zh, labels[value].en].map(name => [name.toLowerCase(), value] as const),
    ),
  );
  return defineParsedField<Value>(
    definition,
    cell => valueByName.get(cell.toLowerCase()) ?? parseTerm(cell),
    (value, language) => labels[value][language],
  );
}

/** Whether `cell` has a letter or an ideograph, and is neither a link nor a sentence. */
export function isShortText(cell: string): boolean {
  return (
    cell.length <= 40 &&
    /[a-z\u4e00-\u9fff]/i.test(cell) &&
    !/^https?:|^\d+(?:\.\d+)?\s*[万元]/.test(cell)
  );
}
