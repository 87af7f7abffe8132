import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 5;

export function ZoomableImage({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Applies a gesture's change, keeping the image's edges outside the viewport. */
  function updateTransform(
    scaleChange: number,
    changeX: number,
    changeY: number
  ): void {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(current.x + changeX, -maxX, maxX),
      y: clamp(current.y + changeY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => updateTransform(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange(event =>
      updateTransform(1, event.changeX, event.changeY)
    )
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.fill}
      >
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.fill, animatedStyle]}
        >
          <Image source={{ uri }} resizeMode="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
