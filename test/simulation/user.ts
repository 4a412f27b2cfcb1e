import { addDays } from '@/lib/cards/calendarDate';
import { CURRENCIES } from '@/lib/cards/currencies';
import type { Wallet } from '@/lib/wallet/wallet';
import { sampleCard } from '../../dev/accounts/localWallet';
import type { Random } from '../../dev/random';
import type { Deed } from './journal';

// Few cards, so that phones often meet on the same one.
const MOST_CARDS = 3;
const FIELDS = ['retailer', 'cardNumber', 'pin', 'notes', 'expiresOn'] as const;
const FOREIGN_CURRENCIES = CURRENCIES.filter(({ code }) => code !== 'USD');

/** Something that a user could do with this wallet now. `serial` makes what they type unique. */
export function nextDeed(wallet: Wallet, random: Random, serial: number): [Deed, () => Promise<unknown>] {
  const { cards, preferences } = wallet.snapshot;
  const text = `text ${serial}`;

  if (random.chance(0.06)) {
    const to = FOREIGN_CURRENCIES[serial].code;
    const deed: Deed = { did: 'edit', field: 'primaryCurrency', from: preferences.primaryCurrency, to };
    return [deed, () => wallet.setPreferences({ primaryCurrency: to })];
  }
  if (cards.length === 0 || (cards.length < MOST_CARDS && random.chance(0.1))) {
    const id = wallet.newId();
    return [{ did: 'add', cardId: id }, () => wallet.addCard(sampleCard({ id }))];
  }

  const card = random.pick(cards);
  const cardId = card.id;
  if (random.chance(0.05)) return [{ did: 'delete', cardId }, () => wallet.deleteCard(cardId)];

  const entry = random.pick(card.history);
  if (entry?.note && random.chance(0.15)) {
    const deed: Deed = { did: 'undo', cardId, note: entry.note, amountMinor: entry.amountMinor };
    return [deed, () => wallet.undoEntry(entry.id)];
  }
  if (random.chance(0.5)) {
    const field = random.pick(FIELDS);
    const to = field === 'expiresOn' ? addDays('2028-01-01', serial) : text;
    return [
      { did: 'edit', cardId, field, from: card[field], to },
      () => wallet.updateCard(cardId, { [field]: to }),
    ];
  }

  const spends = Boolean(card.balanceMinor) && random.chance(0.85);
  const amountMinor = spends ? 1 + random.below(Math.min(card.balanceMinor, 1500)) : random.below(9000);
  return [
    { did: 'enter', cardId, note: text, amountMinor },
    () => (spends ? wallet.spend(cardId, amountMinor, text) : wallet.setBalance(cardId, amountMinor, text)),
  ];
}
