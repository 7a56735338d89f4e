import type { PhotoValues } from '../../../common/records/types';

/** A photo whose file is in the photo directory. Its record may not be saved yet. It is plain JSON. */
export type Photo = { id: string } & Pick<PhotoValues, 'mimeType' | 'width' | 'height'>;

/** What an editor did to a listing's photos. The first of `photos` is the cover. */
export interface PhotoChanges {
  listingId: string;
  /** The listing's photos when the editor opened. */
  initialPhotos: readonly Photo[];
  photos: readonly Photo[];
}
