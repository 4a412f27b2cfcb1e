import type { ReactNode } from 'react';
import { statusOf, type Card } from '@/lib/cards/card';
import type { CardFormValues } from '@/lib/cards/cardForm';
import { dateIn, ExpiryInput } from './ExpiryInput';
import { OffsetChips } from './OffsetChips';
import { ReminderPreview } from './ReminderPreview';

type Choice = Pick<CardFormValues, 'expiresOn' | 'neverExpires' | 'reminderOffsets'>;

type Props = {
  value: Choice;
  onChange: (changes: Partial<Choice>) => void;
  card: { retailer: string; balanceMinor: number | null; currency: string };
  /** The card as it is stored, when one is being edited. */
  saved?: Card;
  error?: string;
  warning?: string;
};

export function ExpiryFields({ card, saved, ...input }: Props): ReactNode {
  const { value, onChange } = input;
  const setOffsets = (reminderOffsets: Choice['reminderOffsets']): void => onChange({ reminderOffsets });
  const previewed = {
    ...card,
    retailer: card.retailer.trim() || 'Your',
    status: statusOf(saved?.archived ?? false, card.balanceMinor),
    expiresOn: dateIn(value),
    reminderOffsets: value.reminderOffsets,
    snoozedUntil: saved?.expiresOn === value.expiresOn ? saved.snoozedUntil : null,
  };
  return (
    <>
      <ExpiryInput {...input} />
      {!value.neverExpires && (
        <>
          <OffsetChips value={value.reminderOffsets} onChange={setOffsets} />
          <ReminderPreview card={previewed} onOffsets={setOffsets} />
        </>
      )}
    </>
  );
}
