import { z } from 'zod';
import { statusOf } from '../cards/card';
import { amountRule, cardRules, checked, currencyRule, entryNoteRule } from '../cards/cardRules';
import { ENTRY_KINDS, foldLedger } from '../cards/ledger';
import { UserError } from '../userError';
import { preferencesRules } from '../wallet/preferences';
import type { WalletSnapshot } from '../wallet/wallet';
import { checkCardCount } from './files';
import { readEach, type Reading } from './reading';

export class DamagedBackupError extends UserError {
  constructor() {
    super('This backup is damaged or incomplete, so nothing was imported. Try another copy of it.');
  }
}

const LATEST_TIME = Date.UTC(3000, 0);

// The preferences and the plan have fixed ids that start with zeros. No file may write to those.
const idRule = z.string().regex(/^(?!0{8}-0{4})[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
const timeRule = z.int().min(0).max(LATEST_TIME);

const pastShape = z.object({
  id: idRule,
  createdAt: timeRule,
  history: z.array(
    z.object({
      id: idRule,
      kind: z.enum(ENTRY_KINDS),
      amountMinor: amountRule,
      currency: currencyRule,
      at: timeRule,
      note: entryNoteRule,
      replacedMinor: amountRule.nullable(),
    }),
  ),
});

const contentShape = z.object({
  preferences: preferencesRules,
  cards: z.array(z.looseObject({ retailer: z.string() })),
});

/** What a backup encrypts: everything but photos, the plan and what follows from the history. */
export function contentOf({ cards, preferences }: WalletSnapshot): z.input<typeof contentShape> {
  return {
    preferences,
    cards: cards.map(
      ({ photoRef, balanceMinor, needsBalanceCheck, status, updatedAt, history, ...card }) => ({
        ...card,
        history: history.map(({ balanceAfterMinor, ...entry }) => entry),
      }),
    ),
  };
}

/** Anyone can make a backup and hand over its passphrase, so decrypting one proves nothing about what it holds. */
export async function readContent(json: unknown): Promise<Reading> {
  const content = contentShape.safeParse(json).data;
  if (!content) throw new DamagedBackupError();
  checkCardCount(content.cards.length);

  const ids = new Set<string>();
  const isFirstUse = ({ id }: { id: string }): boolean => ids.size < ids.add(id).size;
  const reading = await readEach(
    content.cards,
    ({ retailer }) => ({ row: null, retailer }),
    (card) => {
      const past = pastShape.safeParse(card).data;
      if (!past || ![past, ...past.history].every(isFirstUse)) {
        throw new UserError('The backup’s record of this card is damaged.');
      }
      const details = checked(cardRules, { ...card, photoRef: null });
      const { balanceMinor, currency } = foldLedger(past.history, details.currency);
      return { ...details, balanceMinor, currency, status: statusOf(details.archived, balanceMinor), past };
    },
  );
  return { ...reading, preferences: content.preferences };
}
