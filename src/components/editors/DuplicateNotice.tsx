import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '../../../common/records/enums';
import { parseCar } from '../../domain/forms/carForm';
import { findDuplicateCar, findDuplicateHome } from '../../domain/forms/duplicates';
import { parseHome } from '../../domain/forms/homeForm';
import { useAppStore } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { identifyListing } from '../../i18n/describeListing';
import { selectCarListings, selectHomeListings } from '../../store/listings/listingSelectors';
import { FormSlice } from '../form/FormSlice';
import { Notice } from '../ui/Notice';

interface Props {
  mode: Mode;
}

const COMPARED_FIELDS = [
  'priceScale',
  'extraCosts',
  'linkedCommunity',
  'price',
  'rent',
  'areaSqm',
  'layoutRooms',
  'floor',
  'listingNo',
  'sourceUrl',
  'brand',
  'series',
  'trim',
  'dealer',
  'isUsed',
  'guidePrice',
  'discount',
  'askingPrice',
  'newCarPrice',
] as const;

/** Points out a saved listing that looks like the new one. It does not prevent saving. */
export function DuplicateNotice({ mode }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  // Read without a subscription: once saved, the new listing would be its own duplicate.
  const store = useAppStore();

  return (
    <FormSlice names={COMPARED_FIELDS}>
      {({ values }) => {
        const duplicate =
          mode === 'car'
            ? findDuplicateCar(selectCarListings(store.getState()), parseCar(values))
            : findDuplicateHome(selectHomeListings(store.getState(), mode), {
                ...parseHome(mode, values),
                communityId: values.linkedCommunity?.id,
              });
        if (!duplicate) return null;
        const viewDuplicate = () =>
          navigation.dispatch(
            StackActions.push('ListingDetail', { mode, listingId: duplicate.id }),
          );
        return (
          <Notice
            tone="warning"
            icon={Copy}
            title={t('editor.duplicate.title')}
            message={identifyListing(duplicate, t, formatters)}
            action={{ label: t('editor.duplicate.view'), onPress: viewDuplicate }}
          />
        );
      }}
    </FormSlice>
  );
}
