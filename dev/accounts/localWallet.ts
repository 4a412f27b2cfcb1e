import { addDays, localDateOf, type CalendarDate } from '@/lib/cards/calendarDate';
import { createVaultKey } from '@/lib/vault/keys';
import { Vault, type VaultOptions } from '@/lib/vault/vault';
import { Wallet, type NewCard } from '@/lib/wallet/wallet';
import { memoryStorage } from './memoryStorage';

/** A real wallet in this process. Unless told otherwise it is new, in memory and on the real clock. */
export async function localWallet(options: Partial<VaultOptions> = {}): Promise<Wallet> {
  const key = createVaultKey(crypto, crypto.randomUUID());
  return new Wallet(
    await Vault.open({ key, storage: memoryStorage(), crypto, now: Date.now, ...options }),
    'USD',
  );
}

export function inDays(days: number): CalendarDate {
  return addDays(localDateOf(Date.now()), days);
}

export function sampleCard(changes: Partial<NewCard> = {}): NewCard {
  return {
    retailer: 'Bookshop',
    cardNumber: '6035718800421937',
    currency: 'USD',
    balanceMinor: 5000,
    reminderOffsets: [7, 1],
    ...changes,
  };
}
