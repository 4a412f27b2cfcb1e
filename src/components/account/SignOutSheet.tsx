import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { Openable } from '@/components/ui/Sheet';
import { counted } from '@/lib/words';
import { usePhotoStore } from '@/stores/photoStore';
import { useSessionStore } from '@/stores/sessionStore';
import { signOut } from '@/stores/signOut';
import { countUnsyncedChanges, useSyncStore } from '@/stores/syncStore';

function UnsentWarning(): ReactNode {
  const changes = useSyncStore(countUnsyncedChanges);
  const unsent = changes + usePhotoStore((state) => state.waiting);
  const sealed = useSessionStore((state) => state.phase === 'sealed');
  if (sealed)
    return (
      <Banner
        tone="warning"
        message="If you made changes here while offline, unlock first so that they are sent."
      />
    );
  return (
    unsent > 0 && (
      <Banner
        tone="danger"
        title={`${counted(unsent, 'change')} not yet sent will be lost.`}
        message="Connect and let Spendby sync first, or export your cards."
      />
    )
  );
}

export function SignOutSheet(sheet: Openable): ReactNode {
  const email = useSessionStore((state) => state.account?.email);
  return (
    <ConfirmSheet
      {...sheet}
      title="Sign out?"
      subject={email}
      message="Your cards and reminders are removed from this device; other phones stay signed in. To come back you need your vault passphrase, and nobody can reset it."
      confirmLabel="Sign out of this device"
      destructive
      onConfirm={signOut}
    >
      <UnsentWarning />
    </ConfirmSheet>
  );
}

export function SwitchAccount(): ReactNode {
  const [open, setOpen] = useState(false);
  const hasVault = useSessionStore((state) => Boolean(state.account?.profile));
  return (
    <>
      <Button variant="link" label="Use another account" onPress={hasVault ? () => setOpen(true) : signOut} />
      <SignOutSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
