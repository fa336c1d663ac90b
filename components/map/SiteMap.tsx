import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import { HAS_GOOGLE_MAPS_KEY } from '@/constants/settings';
import { colors, tones } from '@/constants/theme';
import { offsetFrom, type Point } from '@/domain/clock/geo';
import { extentOf, MAP_MARGIN, type Extent } from '@/domain/map/mapLayout';
import { useOnline } from '@/hooks/useOnline';
import { DrawnMap, type MapProps } from './DrawnMap';

/** Appended to a colour as its alpha. */
const FAINT = '24';

/** Fills its parent. Android crashes on a street map without the operator's key, and none has tiles offline. */
export function SiteMap(props: MapProps): ReactElement {
  const online = useOnline();
  const extent = extentOf(props);
  const hasStreets = online && (Platform.OS === 'ios' || HAS_GOOGLE_MAPS_KEY);
  return hasStreets && extent ? <StreetMap {...props} extent={extent} /> : <DrawnMap {...props} />;
}

const coordinateOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function StreetMap({
  sites,
  positions,
  description,
  coveredBottom = 0,
  extent,
}: MapProps & { extent: Extent }): ReactElement {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(0);
  // Google's map throws when it is fitted with no room left inside the padding, as before its layout or over a keyboard.
  const canFit = ready && height - coveredBottom > 3 * MAP_MARGIN;
  const { origin } = extent;
  const degree = offsetFrom(origin, { lat: origin.lat + 1, lng: origin.lng + 1 });
  const latitude = origin.lat + extent.north / degree.north;
  const longitude = origin.lng + extent.east / degree.east;
  const latitudeDelta = extent.heightM / degree.north;
  const longitudeDelta = extent.widthM / degree.east;

  useEffect(() => {
    if (!canFit) return;
    const corners = [-0.5, 0.5].map((side) => ({
      latitude: latitude + side * latitudeDelta,
      longitude: longitude + side * longitudeDelta,
    }));
    const edgePadding = { top: MAP_MARGIN, left: MAP_MARGIN, right: MAP_MARGIN, bottom: MAP_MARGIN + coveredBottom };
    map.current?.fitToCoordinates(corners, { edgePadding, animated: false });
  }, [canFit, height, latitude, longitude, latitudeDelta, longitudeDelta, coveredBottom]);

  return (
    <MapView
      ref={map}
      accessibilityLabel={description}
      style={StyleSheet.absoluteFill}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      userInterfaceStyle="light"
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      {sites.map((site, index) => (
        <Fragment key={index}>
          <Circle
            center={coordinateOf(site)}
            radius={site.radiusM}
            strokeWidth={2}
            strokeColor={tones[site.tone].mark}
            fillColor={tones[site.tone].mark + FAINT}
          />
          <Marker coordinate={coordinateOf(site)} title={site.name} pinColor={colors.brand} />
        </Fragment>
      ))}
      {positions.map((position, index) => (
        <Marker
          key={index}
          coordinate={coordinateOf(position)}
          title={position.label ?? 'You'}
          pinColor={tones.info.mark}
        />
      ))}
    </MapView>
  );
}
