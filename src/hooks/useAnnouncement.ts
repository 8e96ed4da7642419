import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Long enough to skip the results that appear between keystrokes. */
const ANNOUNCEMENT_DELAY_MS = 500;

function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Otherwise the second of two results would cut the first one off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has a screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    const timer = setTimeout(
      () => announceMessage(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
