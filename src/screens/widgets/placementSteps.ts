import { Platform } from 'react-native';
import type { WidgetSize } from '../../types/widgetDocument';

/** Returns what the user does by hand to place the widget named `title`. */
export function getPlacementSteps(title: string, size: WidgetSize): string[] {
  if (Platform.OS === 'android') {
    return [
      'Touch and hold an empty part of your home screen, then tap Widgets.',
      `Find Rowlight and drag the ${size} widget into place.`,
      `Choose “${title}” from the list that opens.`,
    ];
  }
  return [
    'Touch and hold an empty part of your Home Screen, then tap Edit and Add Widget.',
    `Search for Rowlight, swipe to the ${size} size and tap Add Widget.`,
    `If it shows another chart, touch and hold it, tap Edit Widget and choose “${title}”.`,
  ];
}
