import { region } from '@/device/region';
import { prefillFrom, type Prefill } from '@/lib/scan/prefill';
import { scanOnServer } from '@/lib/supabase/scan';
import type { Bytes } from '@/lib/vault/crypto';
import { server } from './services';
import { currentAccount } from './sessionStore';
import { useWalletStore } from './walletStore';

/** Has the server read the photo. Null when it shows no card details. */
export async function scanCard(jpeg: Bytes, signal: AbortSignal): Promise<Prefill | null> {
  const currency = useWalletStore.getState().preferences.primaryCurrency;
  const hints = { dateOrder: region.dateOrder, currency };
  return prefillFrom(await scanOnServer(server(), currentAccount().userId, jpeg, hints, signal));
}
