import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import type { StaticMapProps } from '../StaticMap';

/** A few city blocks. */
const REGION_SPAN_DEGREES = 0.004;

export function NativeStaticMap({
  position,
  colorScheme,
  verticalInset,
}: StaticMapProps): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <MapView
        // Android reads `userInterfaceStyle` only when it creates the view, and
        // only if `liteMode` is absent.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        region={{
          latitude: position.lat,
          longitude: position.lon,
          latitudeDelta: REGION_SPAN_DEGREES,
          longitudeDelta: REGION_SPAN_DEGREES,
        }}
        mapPadding={{
          top: verticalInset,
          bottom: verticalInset,
          left: 0,
          right: 0,
        }}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
