import { useNavigation } from '@react-navigation/native';

import type { HomeListing, Listing } from '../../domain/listings/types';
import { BUDGET_FIELDS } from '../../domain/preferences';
import type { MissingInput } from '../../domain/scoring/factors';
import { selectDestinations } from '../../store/records/recordSelectors';
import { useAppSelector } from '../storeHooks';
import { useOpenEditor } from '../listings/useOpenEditor';

/** Returns a function that opens the screen on which the user can fill in a factor's input. */
export function useOpenMissingInput(): (listing: Listing, missingInput: MissingInput) => void {
  const navigation = useNavigation();
  const openEditor = useOpenEditor();
  const hasDestinations = useAppSelector(state => selectDestinations(state).length > 0);

  const openCommute = ({ id, mode, fields, community }: HomeListing) => {
    if (!hasDestinations) navigation.navigate('Destinations', { mode });
    else if (community.lat == null) openEditor(mode, { listingId: id, focusField: 'lat' });
    else navigation.navigate('CommuteMap', { communityId: fields.communityId, mode });
  };

  return (listing, missingInput) => {
    const { id, mode } = listing;
    if (missingInput === BUDGET_FIELDS[mode]) navigation.navigate('Weights', { mode });
    else if (missingInput === 'commute' && listing.type === 'home') openCommute(listing);
    else openEditor(mode, { listingId: id, focusField: missingInput });
  };
}
