import type { Mode } from '../../../../common/records/enums';
import type { UntypedFields } from '../../../../common/records/types';
import type { Language } from '../../../types/language';
import type { UnitRule } from './units';

export type Label = Record<Language, string>;

export function createLabel(zh: string, en: string): Label {
  return { zh, en };
}

/** What a column can hold: one stored field, or text that several stored fields are read from. */
export interface CsvField {
  /** The stored field's name, if `format` is present. */
  key: string;
  /** The export header without its unit. Released files contain it, so it must stay recognised. */
  label: Label;
  /** A cell of a field whose label does not explain it. */
  example?: string;
  exportUnit?: Label;
  /** The modes whose files normally have the field. Without it, every mode that lists the field. */
  modes?: readonly Mode[];
  isOwnExportOnly?: boolean;

  /** Headers that mean this field, best first, separated by spaces and folded by `foldHeader`. */
  names?: string;
  /** Matches headers that mean this field only if the column's values fit. */
  hint?: RegExp;
  /** Whether only this field would have `cell`, whatever the header. */
  isSignature?: (cell: string) => boolean;
  /**
   * Whether a readable `cell` is also typical of the field. `isNamed` says that the header is one of
   * `names`, which makes an unusual cell credible.
   */
  isTypical?: (cell: string, isNamed: boolean) => boolean;

  /** Matches cells that are neither a value nor a mistake, such as a basement's floor level. */
  noValuePattern?: RegExp;
  units?: UnitRule;
  /** Returns the values in a cell, or null if it is unreadable. `scale` applies to a bare number. */
  read: (cell: string, scale: number) => UntypedFields | null;
  /** The stored fields that the column is the authority for. Its other values only fill gaps. */
  owns: readonly string[];
  format?: (value: never, language: Language) => string;
}
