import { useEffect, useRef, useState } from 'react';

import type { PhotoSource } from '../../device/types';
import type { Photo } from '../../domain/photos/types';
import {
  discardUnsavedPhotos,
  importPhotos,
  type PhotoProblem,
} from '../../store/photos/photoThunks';
import { useAppDispatch } from '../storeHooks';
import { useAsyncAction } from '../useAsyncAction';

interface Outcome {
  source: PhotoSource;
  problems: readonly PhotoProblem[];
}

interface PhotoImporter extends Outcome {
  addPhotos: (source: PhotoSource) => Promise<void>;
  isImporting: boolean;
}

/** Picks photos and appends them to `photos`. The outcome describes the latest attempt. */
export function usePhotoImport(
  photos: readonly Photo[],
  onChange: (photos: Photo[]) => void,
): PhotoImporter {
  const dispatch = useAppDispatch();
  const { runAction, isRunning } = useAsyncAction();
  const [outcome, setOutcome] = useState<Outcome>({ source: 'library', problems: [] });

  // While files are being copied, the user can remove a photo or close the editor.
  const appendPhotos = useRef<((addedPhotos: Photo[]) => void) | null>(null);
  useEffect(() => {
    appendPhotos.current = addedPhotos => onChange([...photos, ...addedPhotos]);
    return () => {
      appendPhotos.current = addedPhotos => dispatch(discardUnsavedPhotos(addedPhotos));
    };
  }, [dispatch, onChange, photos]);

  const addPhotos = (source: PhotoSource) =>
    runAction(async () => {
      const result = await dispatch(importPhotos(source, photos.length));
      setOutcome({ source, problems: result.problems });
      if (result.photos.length > 0) appendPhotos.current?.(result.photos);
    });

  return { ...outcome, addPhotos, isImporting: isRunning };
}
