import { useMemo, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';

const MIN_ZOOM = 1;
const MAX_ZOOM = 5;

interface PinchZoom {
  zoom: number;
  pinchGesture: PinchGesture;
  /** Steps through the whole zoom levels, for drivers who cannot pinch. */
  stepZoom: () => void;
}

export function usePinchZoom(deviceMaxZoom: number): PinchZoom {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const maxZoom = Math.min(MAX_ZOOM, deviceMaxZoom);

  const pinchGesture = useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('zoom')
        .runOnJS(true)
        .onChange(({ scaleChange }) =>
          setZoom(current =>
            Math.min(maxZoom, Math.max(MIN_ZOOM, current * scaleChange))
          )
        ),
    [maxZoom]
  );

  function stepZoom(): void {
    const nextZoom = Math.floor(zoom) + 1;
    setZoom(nextZoom > maxZoom ? MIN_ZOOM : nextZoom);
  }

  return { zoom, pinchGesture, stepZoom };
}
