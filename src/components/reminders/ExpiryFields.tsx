import type { ReactNode } from 'react';
import type { CardFormValues } from '@/lib/cards/cardForm';

type Choice = Pick<CardFormValues, 'expiresOn' | 'neverExpires' | 'reminderOffsets'>;

type Props = {
  value: Choice;
  onChange: (changes: Partial<Choice>) => void;
  card: { retailer: string; balanceMinor: number | null; currency: string };
  error?: string;
  warning?: string;
};

export function ExpiryFields(_: Props): ReactNode {
  return null;
}
