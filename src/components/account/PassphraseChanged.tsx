import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { signOutOtherPhones } from '@/stores/passphrase';
import { toast } from '@/stores/toastStore';

export function PassphraseChanged(): ReactNode {
  const signOutOthers = useAction(async () => {
    await signOutOtherPhones();
    toast('Your other phones have been signed out.');
    goBack();
  });
  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title="Passphrase changed"
      message="Phones that are already unlocked carry on as before. A backup still opens with the passphrase it was made with."
    >
      <Button label="Done" onPress={goBack} />
      <Button
        variant="outline"
        label="Sign out my other phones"
        busy={signOutOthers.busy}
        onPress={signOutOthers.run}
      />
      <Note>{signOutOthers.error}</Note>
      <Text variant="detail" color="muted" centered>
        They stop syncing within the hour, but keep the cards they already hold.
      </Text>
    </EmptyState>
  );
}
