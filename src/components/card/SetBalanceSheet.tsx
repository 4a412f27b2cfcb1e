import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Strong } from '@/components/ui/Text';
import { formatMoney } from '@/lib/cards/money';
import { wallet } from '@/stores/walletStore';
import { AmountForm } from './AmountForm';
import { balanceText } from './cardWords';
import type { BalanceSheetProps } from './SpendSheet';

export function SetBalanceSheet({ card, onSaved, ...sheet }: BalanceSheetProps): ReactNode {
  function preview(minor: number | undefined): ReactNode {
    if (minor === undefined || card.balanceMinor === null)
      return 'Enter what the receipt or the retailer says is left.';
    const change = minor - card.balanceMinor;
    if (change === 0) return 'The same as the balance on record.';
    return (
      <>
        <Strong>{formatMoney(Math.abs(change), card.currency)}</Strong> {change > 0 ? 'more' : 'less'} than
        the balance on record
      </>
    );
  }
  async function save(minor: number, note: string): Promise<void> {
    await wallet().setBalance(card.id, minor, note);
    onSaved(minor);
  }
  return (
    <Sheet {...sheet} title="Set balance" subject={`${card.retailer} · ${balanceText(card)} on record`}>
      <AmountForm
        label="New balance"
        currency={card.currency}
        preview={preview}
        saveLabel="Save balance"
        onSave={save}
      />
    </Sheet>
  );
}
