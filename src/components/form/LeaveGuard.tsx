import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before the screen is left with unsaved changes, by whichever button or gesture. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  function discard(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmSheet
      open={leaving !== null}
      onClose={() => setLeaving(null)}
      title="Discard changes?"
      closeLabel="Keep editing"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      destructive
      onConfirm={discard}
    />
  );
}
