import { router, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { takeTappedCards, useReminderStore } from '@/stores/reminderStore';
import { isUnlocked, useSessionStore } from '@/stores/sessionStore';
import { PermissionQuestion } from './PermissionQuestion';

function followTap(): void {
  const cardIds = takeTappedCards();
  if (!cardIds) return;
  if (cardIds.length === 1) router.navigate(`/card/${cardIds[0]}/barcode`);
  else if (router.canDismiss()) router.dismissTo('/reminders');
  else router.navigate('/reminders');
}

/** What reminders need on whichever screen the user is: following a tapped notification, and asking permission. */
export function ReminderHost(): ReactNode {
  const tapped = useReminderStore((state) => state.tapped);
  const unlocked = useSessionStore(isUnlocked);
  // The navigator leaves the sign-in screens a moment after the wallet opens.
  const arrived = useSegments()[0] !== '(auth)';
  useEffect(() => {
    if (tapped && unlocked && arrived) followTap();
  }, [tapped, unlocked, arrived]);
  return <PermissionQuestion />;
}
