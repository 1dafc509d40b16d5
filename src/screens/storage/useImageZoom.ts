import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampZoom, NO_ZOOM, scaleZoom, type Size } from './imageZoom';

const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_MAX_DISTANCE = 20;

/** Pinch, pan and double tap for an image of size `image` that is fitted into `viewport`. */
export function useImageZoom(image: Size, viewport: Size) {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scaledZoom = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampZoom(scaledZoom, image, viewport));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, image, viewport));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const magnified = clampZoom(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport), image, viewport);
      zoom.set(withTiming({ ...(zoom.get().scale > 1 ? NO_ZOOM : magnified) }));
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), animatedStyle };
}
