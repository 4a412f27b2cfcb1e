import type { ReactNode } from 'react';
import { SecretSheet } from '@/components/account/SecretSheet';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { useSheets } from '@/hooks/useSheets';
import { counted } from '@/lib/words';
import { useSyncStore } from '@/stores/syncStore';
import { exportBackup, exportCsv } from '@/stores/transfer';
import { useWalletStore } from '@/stores/walletStore';

export function ExportSheet({ open, onClose }: Openable): ReactNode {
  const steps = useSheets<'backup' | 'csv'>();
  const cardCount = useWalletStore((state) => state.cards.length);
  const stillArriving = useSyncStore((state) => state.firstDownload !== null);
  const subject =
    cardCount === 0 ? 'Your wallet has no cards yet' : `${counted(cardCount, 'card')} from your wallet`;
  function goTo(step: 'backup' | 'csv'): void {
    onClose();
    steps.show(step);
  }
  return (
    <>
      <Sheet open={open} onClose={onClose} title="Export" subject={subject}>
        {stillArriving && (
          <Banner
            tone="warning"
            title="Your cards are still downloading."
            message="A file made now holds only those that have arrived."
          />
        )}
        <Divided>
          <Row
            icon="lock-closed-outline"
            title="Encrypted backup"
            subtitle="Cards, barcodes, history and reminders, to restore in Spendby"
            onPress={() => goTo('backup')}
          />
          <Row
            icon="grid-outline"
            tone="neutral"
            title="CSV file"
            subtitle="Plain text, for a spreadsheet or another app"
            onPress={() => goTo('csv')}
          />
        </Divided>
      </Sheet>
      <SecretSheet
        {...steps.propsOf('backup')}
        title="Encrypted backup"
        message="Only the passphrase you have today opens this file, in this account or a new one, even if you change it later. Photos are not in it."
        field={{ label: 'Vault passphrase' }}
        submitLabel="Export backup"
        onSubmit={exportBackup}
      />
      <ConfirmSheet
        {...steps.propsOf('csv')}
        title="CSV file"
        subject={subject}
        message="One row for each card. Only the encrypted backup keeps barcodes and history."
        confirmLabel="Export CSV"
        onConfirm={() => exportCsv().then(steps.close)}
      >
        <Banner
          tone="warning"
          icon="lock-open"
          title="This file is plain text."
          message="Anyone who gets it can read your card numbers and PINs, and spend the money."
        />
      </ConfirmSheet>
    </>
  );
}
