import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import { splitBySpans } from '../../domain/textImport/splitBySpans';
import type { ListingPrefill } from '../../domain/textImport/types';
import { useAccent } from '../../hooks/useAccent';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';

interface Props {
  prefill: ListingPrefill;
}

/** The imported text above the editor's fields, with the source of each extracted value marked. */
export function SourceTextCard({ prefill: { sourceText, spans } }: Props): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const [isExpanded, setIsExpanded] = useState(true);
  const segments = useMemo(() => splitBySpans(sourceText, spans), [sourceText, spans]);
  const hasFields = spans.length > 0;
  const Icon = hasFields ? Sparkles : Info;
  const toggleLabel = t(isExpanded ? 'textImport.review.hideText' : 'textImport.review.showText');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon size={16} color={hasFields ? accent.color : colors.warning} />
        <AppText role="heading" variant="strong" style={styles.title}>
          {hasFields
            ? t('textImport.review.found', { count: spans.length })
            : t('textImport.review.nothingFound')}
        </AppText>
        <Touchable
          label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="small" color={colors.secondaryText}>
            {toggleLabel}
          </AppText>
        </Touchable>
      </View>
      {isExpanded && (
        <ScrollView
          nestedScrollEnabled
          persistentScrollbar
          indicatorStyle="white"
          style={styles.scrollArea}
        >
          <AppText selectable variant="caption" color={colors.secondaryText} style={styles.text}>
            {segments.map(({ text, start, isMarked }) =>
              isMarked ? (
                <Text
                  key={start}
                  testID="extractedSpan"
                  style={[styles.mark, { color: accent.color }]}
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </AppText>
        </ScrollView>
      )}
    </Card>
  );
}

const LINE_HEIGHT = 22;

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.tightGap },
  title: { flex: 1, paddingVertical: spacing.tightGap },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // The half line shows that a longer text scrolls.
  scrollArea: { maxHeight: LINE_HEIGHT * 7.5, marginBottom: spacing.gap },
  text: { lineHeight: LINE_HEIGHT },
  mark: { fontWeight: '800' },
});
