import { useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { findScrubTarget, type ScrubTarget } from '../../../domain/chartLayout/scrub';

/** The target under the finger, or null while no finger is scrubbing. */
export type ScrubSelection = DerivedValue<ScrubTarget | null>;

const HOLD_DURATION_MS = 150;
const HORIZONTAL_ACTIVATION_DISTANCE = 6;
const VERTICAL_FAILURE_DISTANCE = 8;

/**
 * A scrub starts with a short hold or a sideways drag; a vertical drag is left to the scroll view. It runs on the
 * UI thread and sets no React state.
 */
export function useScrub(targets: ScrubTarget[]) {
  const touchX = useSharedValue<number | null>(null);

  const followTouch = (event: { x: number }) => {
    'worklet';
    touchX.set(event.x);
  };
  const releaseTouch = () => {
    'worklet';
    touchX.set(null);
  };

  // One pan cannot do both: with activateAfterLongPress, it fails on any movement during the hold.
  const holdGesture = usePanGesture({
    activateAfterLongPress: HOLD_DURATION_MS,
    onActivate: followTouch,
    onUpdate: followTouch,
    onDeactivate: releaseTouch,
  });
  const dragGesture = usePanGesture({
    testID: 'scrub-drag',
    activeOffsetX: [-HORIZONTAL_ACTIVATION_DISTANCE, HORIZONTAL_ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE],
    onActivate: followTouch,
    onUpdate: followTouch,
    onDeactivate: releaseTouch,
  });
  const gesture = useCompetingGestures(holdGesture, dragGesture);

  // Derived from the position, so that a live update during a scrub selects from the new targets.
  const selection: ScrubSelection = useDerivedValue(() => {
    const x = touchX.get();
    return x === null ? null : findScrubTarget(targets, x);
  });
  return { gesture, selection };
}
