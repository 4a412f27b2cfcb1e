import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import type { Openable } from '@/components/ui/Sheet';
import { UserError } from '@/lib/userError';
import { useSessionStore } from '@/stores/sessionStore';
import { deleteAccount } from '@/stores/signOut';
import { toast } from '@/stores/toastStore';

export function DeleteAccountSheet({ open, onClose }: Openable): ReactNode {
  const email = useSessionStore((state) => state.account?.email);
  const [typed, setTyped] = useState('');

  async function confirm(): Promise<void> {
    if (typed.trim().toUpperCase() !== 'DELETE') throw new UserError('Type the word DELETE first.');
    await deleteAccount();
    toast('Your account has been deleted.');
  }
  function close(): void {
    setTyped('');
    onClose();
  }

  return (
    <ConfirmSheet
      open={open}
      onClose={close}
      title="Delete account?"
      subject={email}
      message="Every card, its history and its photo are deleted from the server and this device. This cannot be undone, so export first. A subscription has to be cancelled in the store."
      confirmLabel="Delete everything"
      destructive
      onConfirm={confirm}
    >
      <Field
        label="Type DELETE to confirm"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
