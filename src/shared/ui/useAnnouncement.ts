import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say the text when it appears or changes. On a phone, `role="alert"` alone says nothing. */
export function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
