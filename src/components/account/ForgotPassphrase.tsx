import type { ReactNode } from 'react';
import { ExportSheet } from '@/components/transfer/ExportSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useSheets } from '@/hooks/useSheets';
import { isUnlocked, useSessionStore } from '@/stores/sessionStore';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function ForgotPassphrase(): ReactNode {
  const sheets = useSheets<'advice' | 'export' | 'delete' | 'sign-out'>();
  const unlocked = useSessionStore(isUnlocked);
  const locked = useSessionStore((state) => state.locked);
  return (
    <>
      <Button variant="link" label="Forgot passphrase?" onPress={() => sheets.show('advice')} />
      <Sheet {...sheets.propsOf('advice')} title="Forgot passphrase" closeLabel="Close">
        <Banner
          tone="warning"
          title="Nobody can recover it, not even us."
          message="Your cards are encrypted with it, and it was never sent to us."
        />
        <Divided>
          {unlocked ? (
            <Row
              icon="share-outline"
              title="First, export your cards"
              subtitle="This device is still unlocked. Save a CSV now, and do not sign out before you have it."
              onPress={() => sheets.show('export')}
            />
          ) : (
            <Row
              icon="phone-portrait-outline"
              title="First, find a phone that is still unlocked"
              subtitle="Do not sign out there. Open Settings, choose Export and save a CSV, which needs no passphrase."
            />
          )}
          {/* Whoever picks up a locked phone must not be able to delete the account. */}
          {locked ? (
            <Row
              icon="log-out-outline"
              tone="danger"
              title="Then sign out"
              subtitle="After signing in again you can delete the account and start anew."
              onPress={() => sheets.show('sign-out')}
            />
          ) : (
            <Row
              icon="trash-outline"
              tone="danger"
              title="Then start again"
              subtitle="Delete this account, sign in to choose a new passphrase, and import your file."
              onPress={() => sheets.show('delete')}
            />
          )}
        </Divided>
      </Sheet>
      {unlocked && <ExportSheet {...sheets.propsOf('export')} />}
      <SignOutSheet {...sheets.propsOf('sign-out')} />
      <DeleteAccountSheet {...sheets.propsOf('delete')} />
    </>
  );
}
