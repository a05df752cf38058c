import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes a screen reader speak `text` each time it changes, while the caller's screen is focused.
 * iOS has no live regions.
 */
export function useAnnouncement(text: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (text && isFocused) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isFocused]);
}
