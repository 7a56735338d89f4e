import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { filterRows, isPrivateRow } from '../../domain/compare/compareRows';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../../i18n/formatters';
import { selectCalculationContext } from '../../store/ranking/rankingSelectors';
import { EstimateNote } from '../costs/EstimateNote';
import { AppText } from '../ui/AppText';
import { CompareBody } from './CompareBody';
import { CompareHead } from './CompareHead';
import { calculateTableLayout, TABLE_BORDER_WIDTH } from './tableLayout';
import type { Comparison } from '../../hooks/compare/useComparison';
import { VerdictNotice } from './VerdictNotice';

interface Props {
  /** Receives the view to capture, which keeps its full size while the preview is scaled down. */
  ref: Ref<View>;
  comparison: Comparison;
}

const MIN_TABLE_WIDTH = 360;
/** The image shows every column, so it never scrolls. */
const SCROLL_X = new Animated.Value(0);

/** The whole comparison without its private rows, scaled to fit the available width. */
export function ComparisonImage({
  ref,
  comparison: { title, columns, sections, verdict, maxNumberLength },
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const accent = useAccent();
  const { today } = useAppSelector(selectCalculationContext);
  const [previewWidth, setPreviewWidth] = useState(0);
  const [imageHeight, setImageHeight] = useState(0);

  const layout = calculateTableLayout(MIN_TABLE_WIDTH, { columns, maxNumberLength });
  const imageWidth = layout.contentWidth + 2 * (TABLE_BORDER_WIDTH + spacing.page);
  const scale = Math.min(1, previewWidth / imageWidth) || 1;
  const table = { columns, layout, scrollX: SCROLL_X };

  return (
    <View
      onLayout={event => setPreviewWidth(event.nativeEvent.layout.width)}
      style={[styles.preview, { height: imageHeight * scale }]}
    >
      <View style={[styles.scaled, { width: imageWidth, transform: [{ scale }] }]}>
        <View
          ref={ref}
          testID="comparison-image"
          collapsable={false}
          onLayout={event => setImageHeight(event.nativeEvent.layout.height)}
          style={styles.image}
        >
          <View>
            <AppText variant="overline" color={accent.color}>
              {joinParts([t('common.appName'), formatters.formatDate(today)])}
            </AppText>
            <AppText variant="title">{title}</AppText>
          </View>
          <VerdictNotice verdict={verdict} />
          <View>
            <CompareHead {...table} />
            <CompareBody {...table} sections={filterRows(sections, row => !isPrivateRow(row))} />
          </View>
          <EstimateNote />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    overflow: 'hidden',
    borderRadius: 12,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.strongBorder,
  },
  scaled: { position: 'absolute', transformOrigin: 'top left', pointerEvents: 'none' },
  image: { gap: 12, padding: spacing.page, backgroundColor: colors.background },
});
