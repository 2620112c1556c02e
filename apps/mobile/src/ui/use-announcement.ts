import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader says new text only when told to. A browser's goes by the text's role. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
