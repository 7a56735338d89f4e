import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';

import type { MapViewProps } from '../../types';
import { fromMapCoordinate, getFittingRegion, toMapCoordinate, toMapPath } from '../mapCoordinates';

const LOAD_TIMEOUT_MS = 8_000;
const ROUTE_WIDTH = 4;

export function NativeMapView({
  markers,
  routes,
  initialCenter,
  isInteractive,
  style,
  onPressPoint,
  onUnavailable,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  // Once the user has dropped a pin, refitting the map would undo their zoom.
  const hasDroppedPin = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const pins = useMemo(
    () => markers.map(marker => ({ ...marker, coordinate: toMapCoordinate(marker.point) })),
    [markers],
  );
  const paths = useMemo(
    () => routes.map(route => ({ ...route, coordinates: toMapPath(route.points) })),
    [routes],
  );
  const region = getFittingRegion(
    [...pins.map(pin => pin.coordinate), ...paths.flatMap(path => path.coordinates)],
    initialCenter,
  );
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  // Without Play services the map stays blank, and the library reports no error.
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => reportUnavailable(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  useEffect(() => {
    if (isLoaded && !hasDroppedPin.current) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isLoaded, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress(event: { nativeEvent: { coordinate: LatLng } }): void {
    hasDroppedPin.current = onPressPoint !== undefined;
    onPressPoint?.(fromMapCoordinate(event.nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      style={style}
      initialRegion={region}
      userInterfaceStyle="dark"
      pointerEvents={isInteractive ? 'auto' : 'none'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      // Apple Maps never reports loaded tiles. Google Maps is ready even where its tiles are blocked.
      onMapReady={Platform.OS === 'ios' ? () => setIsLoaded(true) : undefined}
      onMapLoaded={() => setIsLoaded(true)}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {paths.map(({ id, coordinates, color }) => (
        <Polyline
          key={id}
          coordinates={coordinates}
          strokeColor={color}
          strokeWidth={ROUTE_WIDTH}
        />
      ))}
      {pins.map(({ id, coordinate, label, color }) => (
        <Marker
          key={id}
          coordinate={coordinate}
          title={label}
          pinColor={color}
          titleVisibility="visible"
        />
      ))}
    </MapView>
  );
}
