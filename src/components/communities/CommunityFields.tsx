import type { ReactElement } from 'react';

import { Field } from '../form/Field';
import { Panel } from '../ui/Panel';
import { CityField } from './CityField';
import { DistrictField } from './DistrictField';
import { LocationField } from './LocationField';
import { SharedFieldsNote } from './SharedFieldsNote';

interface Props {
  title: string;
  /** The home whose editor shows these fields, if it is saved. */
  editedListingId?: string;
}

/** The fields that every home of a community shares. */
export function CommunityFields({ title, editedListingId }: Props): ReactElement {
  return (
    <>
      <Panel title={title}>
        <CityField />
        <DistrictField />
        <Field name="street" />
        <LocationField />
        <Field name="metroStation" />
        <Field name="metroLine" />
        <Field name="metroDistanceM" />
        <Field name="schoolDistrict" />
        <Field name="schoolRating" />
        <Field name="buildYear" />
      </Panel>
      <SharedFieldsNote editedListingId={editedListingId} />
    </>
  );
}
