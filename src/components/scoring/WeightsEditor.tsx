import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FactorKey, Mode } from '../../../common/records/enums';
import { spacing } from '../../constants/theme';
import { isOptionalFactor, MODE_FACTORS } from '../../domain/scoring/weights';
import { Panel } from '../ui/Panel';
import { PreferencesPanel } from './PreferencesPanel';
import { TopListings } from './TopListings';
import { useWeightDraft } from '../../hooks/scoring/useWeightDraft';
import { WeightSlider } from './WeightSlider';

interface Props {
  mode: Mode;
}

/** The top three stay in view while the sliders scroll. */
export function WeightsEditor({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { weights, previewWeight, commitWeight } = useWeightDraft(mode);
  const [optionalFactors, mainFactors] = partition(MODE_FACTORS[mode], isOptionalFactor);

  const renderSlider = (factorKey: FactorKey) => (
    <WeightSlider
      key={factorKey}
      factorKey={factorKey}
      weight={weights[factorKey]}
      onPreview={previewWeight}
      onCommit={commitWeight}
    />
  );

  return (
    <>
      <View style={styles.preview}>
        <TopListings mode={mode} weights={weights} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.section }]}
      >
        <Panel title={t('scoring.weights.mainFactors')}>{mainFactors.map(renderSlider)}</Panel>
        <PreferencesPanel mode={mode} />
        <Panel
          title={t('scoring.weights.optionalFactors')}
          footnote={t('scoring.weights.scaleHint')}
        >
          {optionalFactors.map(renderSlider)}
        </Panel>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.page, paddingBottom: spacing.tightGap },
  content: { gap: 12, paddingTop: spacing.tightGap, paddingHorizontal: spacing.page },
});
