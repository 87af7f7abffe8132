import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** Darkens the top and bottom, so that white controls stay legible against a bright sky. */
export function CameraScrim(): ReactNode {
  const color = useTheme().colors.cameraBackground;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="cameraScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.1} stopColor={color} stopOpacity={0.55} />
            <Stop offset={0.24} stopColor={color} stopOpacity={0.14} />
            <Stop offset={0.38} stopColor={color} stopOpacity={0} />
            <Stop offset={0.62} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#cameraScrim)" />
      </Svg>
    </View>
  );
}
