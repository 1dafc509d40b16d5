import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` aloud when it appears or changes. iOS ignores `aria-live`, which does this on Android. */
export function useVoiceOverAlert(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
