import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity } from '../../constants/theme';
import { getFloorLevel } from '../../domain/listings/derivedValues';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAccent } from '../../hooks/useAccent';
import { useDevice } from '../../hooks/useDevice';
import { selectCoverPhoto } from '../../store/photos/photoSelectors';
import { CarDrawing } from '../drawings/CarDrawing';
import { TowerDrawing } from '../drawings/TowerDrawing';
import { PhotoImage } from '../photos/PhotoImage';

interface Props {
  listing: Listing;
  /** Must give the thumbnail its size. */
  style?: StyleProp<ViewStyle>;
}

function ListingDrawing({ listing }: Props): ReactElement {
  const { GradientView } = useDevice().views;
  const accent = useAccent(listing.mode);
  return (
    <>
      <GradientView
        colors={[applyOpacity(accent.color, 0.28), applyOpacity(accent.color, 0.04)]}
        style={StyleSheet.absoluteFill}
      />
      <View style={StyleSheet.absoluteFill}>
        {listing.type === 'home' ? (
          <TowerDrawing
            floor={listing.fields.floor}
            totalFloors={listing.fields.totalFloors}
            floorLevel={getFloorLevel(listing.fields)}
            accentColor={accent.color}
          />
        ) : (
          <CarDrawing bodyType={listing.fields.bodyType} colour={listing.fields.colour} />
        )}
      </View>
    </>
  );
}

/** The cover photo, or else a drawing made from the listing's own data. */
export function ListingThumbnail({ listing, style }: Props): ReactElement {
  const coverPhoto = useAppSelector(state => selectCoverPhoto(state, listing.id));
  const drawing = <ListingDrawing listing={listing} />;
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      {coverPhoto ? (
        <PhotoImage photo={coverPhoto} fallback={drawing} style={StyleSheet.absoluteFill} />
      ) : (
        drawing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden' },
});
