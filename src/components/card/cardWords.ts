import type { BadgeProps } from '@/components/ui/Badge';
import type { DateFormat } from '@/hooks/useDates';
import { attentionReasonOf } from '@/lib/cards/attention';
import type { CalendarDate } from '@/lib/cards/calendarDate';
import type { Card } from '@/lib/cards/card';
import { hasExpired, timeLeftText, urgencyOf } from '@/lib/cards/expiry';
import { formatMoney } from '@/lib/cards/money';

export function balanceText({ balanceMinor, currency }: Pick<Card, 'balanceMinor' | 'currency'>): string {
  return balanceMinor === null ? 'No balance' : formatMoney(balanceMinor, currency);
}

export function expiryText(expiresOn: CalendarDate | null, today: CalendarDate, format: DateFormat): string {
  if (expiresOn === null) return 'No expiry';
  return `${hasExpired(expiresOn, today) ? 'Expired' : 'Expires'} ${format(expiresOn)}`;
}

/** What is the matter with the card, if anything. */
export function badgeOf(card: Card, today: CalendarDate): BadgeProps | null {
  if (card.archived) return { label: 'Archived', icon: 'archive' };
  const reason = attentionReasonOf(card, today);
  // Conflicting spends can overdraw the ledger to 0 while the real card still has a balance.
  if (reason === 'empty' && card.needsBalanceCheck) {
    return { label: 'Check balance', tone: 'warning', icon: 'alert-circle' };
  }
  if (reason === 'empty') return { label: 'Empty', icon: 'remove-circle' };
  if (reason === 'no-balance') return { label: 'No balance', icon: 'help-circle' };
  if (reason === null || card.expiresOn === null) return null;
  const tone = urgencyOf(card.expiresOn, today) === 'soon' ? 'warning' : 'danger';
  return {
    label: timeLeftText(card.expiresOn, today),
    tone,
    icon: reason === 'expired' ? 'close-circle' : 'time',
  };
}
