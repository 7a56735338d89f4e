import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseCommunity } from '../../domain/forms/communityForm';
import { formatFieldTexts } from '../../domain/forms/formValues';
import { CommunityLocationRow } from '../commute/CommunityLocationRow';
import { useFormActions } from '../form/formContext';
import { FormSlice } from '../form/FormSlice';

export function LocationField(): ReactElement {
  const { setValues, registerField } = useFormActions();
  return (
    <View
      ref={view => (view ? registerField(['lat', 'lng'], view) : undefined)}
      collapsable={false}
    >
      <FormSlice names={['lat', 'lng', 'name', 'cityCode', 'metroStation']}>
        {({ values }) => (
          <CommunityLocationRow
            community={{ ...parseCommunity(values), name: values.name }}
            onChange={fields => setValues(formatFieldTexts(fields, 1))}
          />
        )}
      </FormSlice>
    </View>
  );
}
