import type { Position } from '@doglife/domain/geo/position';
import Constants from 'expo-constants';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import NativeMap, { type LatLng, Marker, Polygon, Polyline } from 'react-native-maps';
import { Text } from '../text';
import { useColours } from '../theme';
import { RADIUS } from '../tokens';
import { type MapProps, outlinesOf, piecesOf, pinsOf, viewOf } from './shapes';
import { Sketch } from './sketch';

const coordinateOf = ({ lat, lng }: Position) => ({
  latitude: lat,
  longitude: ((lng + 540) % 360) - 180,
});

const positionOf = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lng: longitude });

/** Its key changes whenever its points do. */
const Piece = memo(
  function Piece({ points, colour }: { points: () => Position[]; colour: string }) {
    return (
      <Polyline coordinates={points().map(coordinateOf)} strokeColor={colour} strokeWidth={5} />
    );
  },
  (before, after) => before.colour === after.colour,
);

export function RouteMap(props: MapProps) {
  const { accent, card, wash } = useColours();
  const view = viewOf(props);
  // Without a key, Google's map crashes the app.
  const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return (
    // One element for a screen reader, which would otherwise stop at each street and nameless pin.
    <View
      accessible
      role="img"
      aria-label={props.label}
      aria-valuetext={props.areas?.flatMap(({ text }) => text ?? []).join(', ')}
      style={{ flex: 1, backgroundColor: wash }}
    >
      {!hasMap && <Sketch {...props} />}
      {hasMap && view && (
        <NativeMap
          style={{ flex: 1 }}
          region={{
            ...coordinateOf(view),
            latitudeDelta: view.latSpan,
            longitudeDelta: view.lngSpan,
          }}
          showsUserLocation={!!props.follow}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          pitchEnabled={false}
          onPress={({ nativeEvent }) => props.onPick?.(positionOf(nativeEvent.coordinate))}
          onRegionChangeComplete={(region) => props.onMoved?.(positionOf(region))}
        >
          {piecesOf(props.lines).map(({ key, points }) => (
            <Piece key={key} points={points} colour={accent} />
          ))}
          {outlinesOf(props).map(({ corners, text }, index) => (
            <Polygon
              key={index}
              coordinates={corners.map(coordinateOf)}
              strokeColor={`${accent}66`}
              fillColor={`${accent}${text ? '40' : '00'}`}
            />
          ))}
          {pinsOf(props).map(({ at, text, onPress }, index) => (
            <Marker key={index} coordinate={coordinateOf(at)} onPress={onPress}>
              <View
                style={{
                  backgroundColor: card,
                  borderColor: accent,
                  borderWidth: 1.5,
                  borderRadius: RADIUS.pill,
                  paddingHorizontal: 6,
                }}
              >
                <Text variant="small" numberOfLines={1} style={{ maxWidth: 180 }}>
                  {text}
                </Text>
              </View>
            </Marker>
          ))}
        </NativeMap>
      )}
    </View>
  );
}
