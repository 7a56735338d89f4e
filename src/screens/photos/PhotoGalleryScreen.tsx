import { useEffect, type ReactElement } from 'react';

import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectListingPhotos } from '../../store/photos/photoSelectors';
import type { RootScreenProps } from '../../types/navigation';

export function PhotoGalleryScreen({
  route,
  navigation,
}: RootScreenProps<'PhotoGallery'>): ReactElement | null {
  const { listingId, initialIndex } = route.params;
  const photos = useAppSelector(state => selectListingPhotos(state, listingId));
  const isEmpty = photos.length === 0;

  // Another member can remove the last photo while it is open.
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return isEmpty ? null : (
    <PhotoGallery photos={photos} initialIndex={initialIndex} onClose={() => navigation.goBack()} />
  );
}
