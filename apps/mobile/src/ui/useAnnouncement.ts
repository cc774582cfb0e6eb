import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message` whenever it changes while this screen is in front. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const previousMessage = useRef(message);
  useEffect(() => {
    const isChange = previousMessage.current !== null && previousMessage.current !== message;
    if (message !== null && isChange && isFocused)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message, isFocused]);
}

/** Has a screen reader say `message` when it appears. On a phone, the `alert` role is silent. */
export function useAlertAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
