import type { ReactElement } from 'react';

import type { PickedLocation } from '../../domain/commute/places';
import { getCommunityPoint } from '../../domain/commute/routePairs';
import type { StoredRecord } from '../../domain/records/types';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { saveCommunityLocation } from '../../store/commute/commuteThunks';
import { LocationPicker } from './LocationPicker';

interface Props {
  community: StoredRecord<'community'>;
  /** Where the pin starts, instead of the saved location. */
  proposal?: PickedLocation | null;
  onClose: () => void;
}

/** Saves the picked location at once. If that fails, the picker stays open. */
export function SavedCommunityLocationPicker({
  community: { id, fields },
  proposal,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction();
  const point = getCommunityPoint(fields);
  const handlePick = (location: PickedLocation) =>
    runAction(async () => {
      await dispatch(saveCommunityLocation(id, location));
      onClose();
    });
  return (
    <LocationPicker
      title={fields.name}
      community={fields}
      initialLocation={proposal ?? (point && { point })}
      onPick={handlePick}
      onClose={onClose}
    />
  );
}
