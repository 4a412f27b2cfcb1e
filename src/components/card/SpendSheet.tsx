import type { ReactNode } from 'react';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { Strong } from '@/components/ui/Text';
import { useDateFormat, useToday } from '@/hooks/useDates';
import type { Card } from '@/lib/cards/card';
import { hasExpired } from '@/lib/cards/expiry';
import { formatMoney } from '@/lib/cards/money';
import { quickAmounts, spendRefusal } from '@/lib/cards/spending';
import { wallet } from '@/stores/walletStore';
import { AmountForm } from './AmountForm';
import { balanceText } from './cardWords';

export type BalanceSheetProps = Openable & { card: Card; onSaved: (balanceMinor: number) => void };

export function SpendSheet({ card, onSaved, ...sheet }: BalanceSheetProps): ReactNode {
  const { currency, expiresOn } = card;
  const balance = card.balanceMinor ?? 0;
  const today = useToday();
  const format = useDateFormat();

  function preview(minor = 0): ReactNode {
    if (minor === 0) return 'Enter what you paid with this card.';
    if (minor === balance) return 'That uses up the card.';
    return (
      <>
        Leaves <Strong>{formatMoney(balance - minor, currency)}</Strong>
        {expiresOn && !hasExpired(expiresOn, today) && ` to spend by ${format(expiresOn)}`}
      </>
    );
  }
  async function save(minor: number, note: string): Promise<void> {
    await wallet().spend(card.id, minor, note);
    onSaved(balance - minor);
  }

  const round = quickAmounts(balance, currency).map((minor) => ({
    minor,
    label: formatMoney(minor, currency).replace(/\.0+$/, ''),
  }));
  return (
    <Sheet {...sheet} title="Record spend" subject={`${card.retailer} · ${balanceText(card)} left`}>
      <AmountForm
        label="Amount"
        currency={currency}
        shortcuts={[...round, { label: 'All of it', minor: balance }]}
        refusalOf={(minor) => spendRefusal(card, minor)}
        preview={preview}
        saveLabel="Save spend"
        onSave={save}
      />
    </Sheet>
  );
}
