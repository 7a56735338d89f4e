import { PixelRatio } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/theme';

export const TABLE_BORDER_WIDTH = 1;
const LABEL_WIDTH = 86;
/** With large text the labels wrap, so that a whole column still fits beside them. */
const MAX_LABEL_SCALE = 1.2;
const MIN_COLUMN_WIDTH = 88;
/** The least fraction of a column that must show past the last whole one, as a hint to scroll. */
const MIN_PARTIAL_COLUMN = 0.15;

export interface TableLayout {
  labelWidth: number;
  columnWidth: number;
  contentWidth: number;
}

/** Columns share `visibleWidth` if they fit, and otherwise overflow it. */
export function calculateTableLayout(visibleWidth: number, columnCount: number): TableLayout {
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE);
  const availableWidth = visibleWidth - labelWidth;
  const minColumnWidth = MIN_COLUMN_WIDTH * fontScale;
  const fittingCount = availableWidth / minColumnWidth;

  let columnWidth = Math.max(minColumnWidth, availableWidth / columnCount);
  if (columnCount > fittingCount && fittingCount > 2 && fittingCount % 1 < MIN_PARTIAL_COLUMN) {
    columnWidth = availableWidth / (Math.floor(fittingCount) - 2 * MIN_PARTIAL_COLUMN);
  }
  return { labelWidth, columnWidth, contentWidth: labelWidth + columnWidth * columnCount };
}
