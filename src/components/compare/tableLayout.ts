import { PixelRatio } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/theme';
import type { Comparison } from '../../hooks/compare/useComparison';

export const TABLE_BORDER_WIDTH = 1;
const LABEL_WIDTH = 86;
/** With large text the labels wrap, so that a whole column still fits beside them. */
const MAX_LABEL_SCALE = 1.2;
/** A car's title holds both its brand and its series. */
const MIN_COLUMN_WIDTHS = { home: 78, car: 88 };
/** Of the monospaced font in a cell. */
const CHARACTER_WIDTH = 7.8;
const CELL_PADDING = 10;
/** The least fraction of a column that must show past the last whole one, as a hint to scroll. */
const MIN_PARTIAL_COLUMN = 0.15;

export interface TableLayout {
  labelWidth: number;
  columnWidth: number;
  contentWidth: number;
}

/**
 * Columns share `visibleWidth` if they fit, and otherwise overflow it. A number of
 * `maxNumberLength` characters stays on one line.
 */
export function calculateTableLayout(
  visibleWidth: number,
  { columns, maxNumberLength }: Pick<Comparison, 'columns' | 'maxNumberLength'>,
): TableLayout {
  const columnCount = columns.length;
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  const availableWidth = visibleWidth - labelWidth;
  const numberWidth = maxNumberLength * CHARACTER_WIDTH + CELL_PADDING;
  const minColumnWidth =
    Math.max(MIN_COLUMN_WIDTHS[columns[0].listing.type], numberWidth) * fontScale;
  const fittingCount = availableWidth / minColumnWidth;

  let columnWidth = Math.max(minColumnWidth, availableWidth / columnCount);
  if (columnCount > fittingCount && fittingCount > 2 && fittingCount % 1 < MIN_PARTIAL_COLUMN) {
    columnWidth = availableWidth / (Math.floor(fittingCount) - 2 * MIN_PARTIAL_COLUMN);
  }
  return { labelWidth, columnWidth, contentWidth: labelWidth + columnWidth * columnCount };
}
