import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { holdScreenForTill } from '@/device/tillScreen';
import { isUnlocked, useSessionStore } from '@/stores/sessionStore';

/** Keeps the screen bright and awake while this route is what the user sees. */
export function useTillScreen(): void {
  const focused = useIsFocused();
  const unlocked = useSessionStore(isUnlocked);
  useEffect(() => (focused && unlocked ? holdScreenForTill() : undefined), [focused, unlocked]);
}
