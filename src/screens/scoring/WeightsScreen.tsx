import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeightsEditor } from '../../components/scoring/WeightsEditor';
import { IconButton } from '../../components/ui/IconButton';
import { ModePicker } from '../../components/ui/ModePicker';
import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../constants/theme';
import { resolveWeights } from '../../domain/scoring/weights';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectWeights } from '../../store/ranking/rankingSelectors';
import { saveWeights } from '../../store/ranking/rankingThunks';
import type { RootScreenProps } from '../../types/navigation';

export function WeightsScreen({ navigation, route }: RootScreenProps<'Weights'>): ReactElement {
  const { mode } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction();
  const showUndoToast = useUndoToast();
  const savedWeights = useAppSelector(state => selectWeights(state, mode));

  const resetWeights = async () => {
    await dispatch(saveWeights(mode, resolveWeights()));
    showUndoToast(t('scoring.weights.wasReset'), () => dispatch(saveWeights(mode, savedWeights)));
  };

  return (
    <Screen
      mode={mode}
      title={t('scoring.weights.title')}
      backdrop="form"
      isScrollable={false}
      actions={
        <IconButton
          label={t('scoring.weights.reset')}
          icon={RotateCcw}
          onPress={() => runAction(resetWeights)}
        />
      }
    >
      <View style={styles.modes}>
        <ModePicker mode={mode} onChange={nextMode => navigation.setParams({ mode: nextMode })} />
      </View>
      <WeightsEditor key={mode} mode={mode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.page, paddingBottom: 2 },
});
