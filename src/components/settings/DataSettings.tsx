import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CurrencySheet } from '@/components/form/CurrencySheet';
import { ExportSheet } from '@/components/transfer/ExportSheet';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useSheets } from '@/hooks/useSheets';
import { currencyOf } from '@/lib/cards/currencies';
import { counted, listed } from '@/lib/words';
import { usePhotoStore } from '@/stores/photoStore';
import { countUnsyncedChanges, syncNow, useSyncStore } from '@/stores/syncStore';
import { toastFailure } from '@/stores/toastStore';
import { useWalletStore, wallet } from '@/stores/walletStore';

function SyncRow(): ReactNode {
  const changes = useSyncStore(countUnsyncedChanges);
  const photos = usePhotoStore((state) => state.waiting);
  const sync = useAction(() => syncNow({ full: true }));
  const unsent = [
    ...(changes ? [counted(changes, 'change')] : []),
    ...(photos ? [counted(photos, 'photo')] : []),
  ];
  const state = unsent.length > 0 ? `${listed(unsent)} waiting` : 'Nothing waiting to be sent';
  return (
    <Row
      icon="sync-outline"
      title="Sync now"
      subtitle={sync.busy ? 'Comparing with the server…' : state}
      trailing={null}
      onPress={sync.run}
    />
  );
}

export function DataSettings(): ReactNode {
  const sheets = useSheets<'currency' | 'export'>();
  const currency = useWalletStore((state) => state.preferences.primaryCurrency);
  return (
    <>
      <SectionLabel>Your data</SectionLabel>
      <RowPanel>
        <Row
          icon="cash-outline"
          title="Primary currency"
          subtitle={`${currencyOf(currency).name} (${currency})`}
          onPress={() => sheets.show('currency')}
        />
        <Row
          icon="share-outline"
          title="Export"
          subtitle="CSV or encrypted backup"
          onPress={() => sheets.show('export')}
        />
        <Row
          icon="download-outline"
          title="Import"
          subtitle="A backup, a spreadsheet or Catima"
          onPress={() => router.navigate('/settings/import')}
        />
        <SyncRow />
      </RowPanel>
      <CurrencySheet
        {...sheets.propsOf('currency')}
        title="Primary currency"
        subject="Your total counts cards in this currency. Nothing is converted."
        value={currency}
        onPick={(primaryCurrency) => wallet().setPreferences({ primaryCurrency }).catch(toastFailure)}
      />
      <ExportSheet {...sheets.propsOf('export')} />
    </>
  );
}
