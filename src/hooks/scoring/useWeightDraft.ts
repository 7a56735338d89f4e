import omitBy from 'lodash/omitBy';
import { useCallback, useMemo, useState } from 'react';

import type { FactorKey, Mode } from '../../../common/records/enums';
import type { Weights } from '../../domain/scoring/weights';
import { useAppDispatch, useAppSelector } from '../storeHooks';
import { useErrorToast } from '../useAsyncAction';
import { selectWeights } from '../../store/ranking/rankingSelectors';
import { saveWeights } from '../../store/ranking/rankingThunks';

interface WeightDraft {
  /** The saved weights, overlaid with those that are being dragged or written. */
  weights: Weights;
  previewWeight: (factorKey: FactorKey, weight: number) => void;
  /** If the save fails, the error is shown and the slider returns to the saved weight. */
  commitWeight: (factorKey: FactorKey, weight: number) => Promise<void>;
}

export function useWeightDraft(mode: Mode): WeightDraft {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const savedWeights = useAppSelector(state => selectWeights(state, mode));
  const [unsavedWeights, setUnsavedWeights] = useState<Partial<Weights>>({});

  const previewWeight = useCallback((factorKey: FactorKey, weight: number) => {
    setUnsavedWeights(current => ({ ...current, [factorKey]: weight }));
  }, []);

  const commitWeight = useCallback(
    async (factorKey: FactorKey, weight: number) => {
      previewWeight(factorKey, weight);
      await dispatch(saveWeights(mode, { [factorKey]: weight })).catch(showError);
      // The slider may have moved again during the write.
      setUnsavedWeights(current =>
        omitBy(current, (value, key) => key === factorKey && value === weight),
      );
    },
    [dispatch, mode, previewWeight, showError],
  );

  const weights = useMemo(
    () => ({ ...savedWeights, ...unsavedWeights }),
    [savedWeights, unsavedWeights],
  );
  return { weights, previewWeight, commitWeight };
}
