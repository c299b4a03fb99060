import {useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  type PoiClickEvent,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import {distanceM} from '@vereda/domain/geo/distance';
import type {Point} from '@vereda/domain/records/values';
import type {MapMarker, MapProps} from '../views';
import {clock} from './clock';

const FRAME_MARGIN = 1.4;
// About 500 m, so that a lone point shows with its streets around it.
const SMALLEST_SPAN_DEGREES = 0.005;
const PIN_DRAWING_MS = 500;
const CENTRE = {x: 0.5, y: 0.5};
const DASH_PX = 16;
const DASHES_PER_LINE = 40;

const toLatLng = ({lat, lng}: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function extentOf(degrees: number[]) {
  const least = degrees.reduce((a, b) => Math.min(a, b));
  const most = degrees.reduce((a, b) => Math.max(a, b));
  const span = Math.max((most - least) * FRAME_MARGIN, SMALLEST_SPAN_DEGREES);
  return [(least + most) / 2, span] as const;
}

function regionAround(points: Point[]): Region | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const [latitude, latitudeDelta] = extentOf(points.map(({lat}) => lat));
  const [longitude, longitudeDelta] = extentOf(points.map(({lng}) => lng));
  return {latitude, longitude, latitudeDelta, longitudeDelta};
}

/** Android measures a dash on the screen, and iOS in metres on the ground. */
function dashesFor(points: Point[]) {
  const lengthM = points.reduce(
    (sum, point, index) => sum + distanceM(points[index - 1] ?? point, point),
    0,
  );
  const dash =
    Platform.OS === 'ios'
      ? Math.max(1, lengthM / DASHES_PER_LINE / 2)
      : DASH_PX;
  return [dash, dash];
}

function Pin({marker}: {marker: MapMarker}) {
  // A pin that tracks its view is drawn again every frame, draining the battery.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => clock.after(PIN_DRAWING_MS, () => setIsDrawn(true)), []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      anchor={CENTRE}
      coordinate={toLatLng(marker)}
      tracksViewChanges={!isDrawn}
      onPress={() => marker.onPress?.()}>
      {marker.view}
    </Marker>
  );
}

export function GoogleMap({
  label,
  markers,
  lines = [],
  frame,
  insets = {top: 0, bottom: 0},
  onPress,
  onZoom,
}: MapProps) {
  const map = useRef<MapView>(null);
  const width = useRef(0);
  const framedKey = useRef<string>(undefined);
  const [initialRegion] = useState(() => regionAround(frame.points));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const isDue = isReady && framedKey.current !== frame.key;
    const region = isDue && regionAround(frame.points);
    if (region) {
      framedKey.current = frame.key;
      map.current?.animateToRegion(region);
    }
  }, [isReady, frame]);

  const press = ({nativeEvent}: MapPressEvent | PoiClickEvent) => {
    if (!('action' in nativeEvent && nativeEvent.action === 'marker-press')) {
      const {latitude, longitude} = nativeEvent.coordinate;
      onPress?.({lat: latitude, lng: longitude});
    }
  };

  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={isReady ? {...insets, left: 0, right: 0} : undefined}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={({nativeEvent}) => (width.current = nativeEvent.layout.width)}
      onMapReady={() => setIsReady(true)}
      onPoiClick={press}
      onPress={press}
      onRegionChangeComplete={({longitudeDelta}) =>
        width.current > 0 && onZoom?.(longitudeDelta / width.current)
      }>
      {lines.map(({id, points, color, dashed}) => (
        <Polyline
          key={id}
          coordinates={points.map(toLatLng)}
          lineDashPattern={dashed ? dashesFor(points) : undefined}
          strokeColor={color}
          strokeWidth={4}
        />
      ))}
      {isReady &&
        markers.map(marker => (
          <Pin key={`${marker.id} ${marker.label}`} marker={marker} />
        ))}
    </MapView>
  );
}
