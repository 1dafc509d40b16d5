import { useWindowDimensions } from 'react-native';

export const PLOT_HEIGHT = 212;
export const X_AXIS_HEIGHT = 28;
export const HEADLINE_HEIGHT = 52;
export const BAR_CORNER_RADIUS = 5;
/** A value of 0 stays distinct from a missing one. */
export const MIN_BAR_HEIGHT = 1.5;

/** Beyond this, axis labels would leave no room for the plot. The spoken summary has the same figures. */
export const MAX_CHART_FONT_SCALE = 1.3;

/** Of a digit in Poppins at 11 points. */
const CHARACTER_WIDTH = 6.8;

export function useCharacterWidth(): number {
  return CHARACTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_CHART_FONT_SCALE);
}
