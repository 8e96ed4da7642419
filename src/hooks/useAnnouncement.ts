import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Long enough to skip the results that appear between keystrokes. */
const ANNOUNCEMENT_DELAY_MS = 500;

/** Has a screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
