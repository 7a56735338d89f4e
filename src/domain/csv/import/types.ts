import type { Mode } from '../../../../common/records/enums';
import type {
  CarValues,
  CommunityValues,
  HomeValues,
  Timestamp,
} from '../../../../common/records/types';
import type { ValueIssue } from '../../../../common/records/validateFields';
import type { UnitKey } from '../fields/units';

export interface ColumnSetting {
  /** The key of a CsvField, or null for a column that is ignored. */
  fieldKey: string | null;
  /** The unit of the column's bare numbers. Null if the field has one unit or no number is bare. */
  unit: UnitKey | null;
}

export interface ImportSettings {
  mode: Mode;
  /** One for each header of the table. */
  columns: readonly ColumnSetting[];
  /** The city of rows that name none. */
  cityCode: string | null;
}

export type CellProblemCode = 'unreadable' | 'unclearUnit' | 'roundedNumber' | 'ambiguousDate';

export type RowProblem =
  | { code: 'brokenQuote' | 'totalRow' }
  | { code: 'cellCount'; cellCount: number; headerCount: number }
  | ({ field: string; cell?: string } & (
      ValueIssue | { code: CellProblemCode | 'priceAboveGuidePrice' }
    ));

export interface RowReport {
  line: number;
  problem: RowProblem;
}

export type ImportedListing =
  | {
      type: 'home';
      fields: Omit<HomeValues, 'communityId'> & { createdAt?: Timestamp };
      community: CommunityValues;
    }
  | { type: 'car'; fields: CarValues & { createdAt?: Timestamp } };

export type ImportedRow = ImportedListing & { line: number };

export interface ImportResult {
  rows: ImportedRow[];
  /** Rows that are not imported. */
  skipped: RowReport[];
  /** Optional values that are left blank in rows that are imported. */
  warnings: RowReport[];
}
