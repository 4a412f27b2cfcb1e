import { cryptoSource } from '@/device/crypto';
import { region } from '@/device/region';
import { shareFile } from '@/device/shareFile';
import { inTime } from '@/lib/supabase/request';
import type { OnProgress } from '@/lib/tasks';
import { backupFile, openBackup, type SealedBackup } from '@/lib/transfer/backup';
import { csvFile } from '@/lib/transfer/csvExport';
import { readTableFile, type TableFile } from '@/lib/transfer/openFile';
import { sortAgainst } from '@/lib/transfer/preview';
import type { FoundCard, Reading } from '@/lib/transfer/reading';
import type { Corrections } from '@/lib/transfer/sheet/readSheet';
import { UserError } from '@/lib/userError';
import { checkPassphrase } from './passphrase';
import { freePlaces } from './planStore';
import { usePresenceStore } from './presenceStore';
import { syncNow, useSyncStore } from './syncStore';
import { wallet } from './walletStore';

export type ImportOutcome = { added: FoundCard[]; held: number; unchosen: number };

const PULL_MS = 3_000;

export async function exportCsv(): Promise<void> {
  await shareFile(csvFile(wallet().snapshot.cards, usePresenceStore.getState().today));
}

export async function exportBackup(passphrase: string): Promise<void> {
  // A typo would make a backup that nobody can open.
  await checkPassphrase(passphrase);
  await shareFile(
    await backupFile(cryptoSource, wallet().snapshot, passphrase, usePresenceStore.getState().today),
  );
}

export function readTable(file: TableFile, corrections: Corrections): Promise<Reading> {
  const { primaryCurrency, defaultOffsets } = wallet().snapshot.preferences;
  return readTableFile(
    file,
    { ...region, currency: primaryCurrency, reminderOffsets: defaultOffsets },
    corrections,
  );
}

export function readBackup(sealed: SealedBackup, passphrase: string): Promise<Reading> {
  return openBackup(cryptoSource, sealed, passphrase);
}

/** Learns what other phones have added or deleted, if the server answers soon. */
export async function catchUp(): Promise<void> {
  if (usePresenceStore.getState().online) await inTime(syncNow(), PULL_MS).catch(() => undefined);
}

/** Adds all of the chosen cards that the wallet still lacks, or none. */
export async function importCards(
  found: readonly FoundCard[],
  chosen: ReadonlySet<FoundCard>,
  onProgress: OnProgress,
): Promise<ImportOutcome> {
  await catchUp();
  // Until then a card that the account holds already would be taken for a new one.
  if (useSyncStore.getState().firstDownload) {
    throw new UserError('Your wallet is still downloading. Import once all of it has arrived.');
  }
  const { fresh, held } = sortAgainst(wallet(), found);
  const additions = [...fresh].filter(([card]) => chosen.has(card));
  if (additions.length > freePlaces()) {
    throw new UserError('Your wallet has filled up meanwhile. Choose fewer cards, or upgrade.');
  }
  await wallet().addCards(
    additions.map(([, newCard]) => newCard),
    onProgress,
  );
  return {
    added: additions.map(([card]) => card),
    held: held.length,
    unchosen: fresh.size - additions.length,
  };
}
