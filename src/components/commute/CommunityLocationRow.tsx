import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommunityValues } from '../../../common/records/types';
import {
  formatCoordinates,
  getLocationFields,
  type LocationFields,
  type PickedLocation,
} from '../../domain/commute/places';
import { getCommunityPoint } from '../../domain/commute/routePairs';
import { PickerRow } from '../form/PickerRow';
import { LocationPicker } from './LocationPicker';

interface Props {
  community: CommunityValues;
  onChange: (fields: LocationFields) => void;
}

/** A form row that sets or clears a community's location without saving it. */
export function CommunityLocationRow({ community, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const point = getCommunityPoint(community);
  const handlePick = (location: PickedLocation) => {
    setIsPickerOpen(false);
    onChange(getLocationFields(location, community));
  };

  return (
    <>
      <PickerRow
        label={t('commute.editor.location')}
        value={point ? formatCoordinates(point) : undefined}
        placeholder={t('commute.setLocation')}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => onChange({ lat: null, lng: null })}
      />
      {isPickerOpen && (
        <LocationPicker
          title={community.name || t('commute.setLocation')}
          community={community}
          initialLocation={point && { point }}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
