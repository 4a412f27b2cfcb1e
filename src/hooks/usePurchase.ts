import { useState } from 'react';
import type { Tone } from '@/constants/theme';
import type { Purchase } from '@/lib/billing/billing';
import { messageOf } from '@/lib/userError';
import { buyUnlimited, restorePurchases } from '@/stores/planStore';
import { toast } from '@/stores/toastStore';
import { useAction, type Action } from './useAction';

type Notice = { tone: Tone; message: string };

const NOTICES: Record<Exclude<Purchase['outcome'], 'purchased'>, Notice> = {
  cancelled: { tone: 'neutral', message: 'The purchase was cancelled. Nothing was charged.' },
  pending: {
    tone: 'brand',
    message: 'The purchase is waiting for approval. Unlimited starts once the store confirms it.',
  },
  failed: {
    tone: 'danger',
    message: 'The purchase did not go through. Check your payment method in the store and try again.',
  },
};

/** Buying and restoring, with how the last attempt at either ended. */
export function usePurchase(): { buy: Action<[]>; restore: Action<[]>; notice: Notice | undefined } {
  const [notice, setNotice] = useState<Notice>();
  const fail = (error: unknown): void => setNotice({ tone: 'danger', message: messageOf(error) });

  const buy = useAction(() => {
    setNotice(undefined);
    return buyUnlimited().then(
      (outcome) =>
        outcome === 'purchased' ? toast('Unlimited is on. Thank you!') : setNotice(NOTICES[outcome]),
      fail,
    );
  });
  const restore = useAction(() => {
    setNotice(undefined);
    return restorePurchases().then(toast, fail);
  });
  return { buy, restore, notice };
}
