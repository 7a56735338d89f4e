import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';

import type { TravelMode } from '../../../common/records/enums';
import type { DestinationValues } from '../../../common/records/types';
import { validateFields, type FieldIssue } from '../../../common/records/validateFields';
import type { PickedLocation } from '../../domain/commute/places';
import { DEFAULT_TRAVEL_MODE } from '../../domain/commute/routePairs';

interface FormValues {
  name: string;
  location: PickedLocation | null;
  travelMode: TravelMode;
}

export interface DestinationForm {
  values: FormValues;
  setValues: (changes: Partial<FormValues>) => void;
  issues: FieldIssue[];
  /** Only what the user changed, so that a save keeps a partner's edit of another field. */
  changedFields: Partial<DestinationValues>;
}

function convertToFields({ name, location, travelMode }: FormValues) {
  return { name: name.trim(), lat: location?.point.lat, lng: location?.point.lng, travelMode };
}

export function useDestinationForm(destination: DestinationValues | undefined): DestinationForm {
  const [initialValues] = useState<FormValues>({
    name: destination?.name ?? '',
    location: destination ? { point: { lat: destination.lat, lng: destination.lng } } : null,
    travelMode: destination?.travelMode ?? DEFAULT_TRAVEL_MODE,
  });
  const [values, setAllValues] = useState(initialValues);
  const fields = convertToFields(values);
  const initialFields: Record<string, unknown> = convertToFields(initialValues);
  const hasMoved = !isEqual(values.location?.point, initialValues.location?.point);

  return {
    values,
    setValues: changes => setAllValues(current => ({ ...current, ...changes })),
    issues: validateFields('destination', fields),
    changedFields: {
      ...pickBy(fields, (value, field) => value !== initialFields[field]),
      ...(hasMoved && values.location?.point),
    },
  };
}
