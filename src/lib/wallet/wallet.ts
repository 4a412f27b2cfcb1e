import type { Card, CardDetails } from '../cards/card';
import { amountRule, cardRules, checked, entryNoteRule, type CardInput } from '../cards/cardRules';
import { foldLedger, nextEntryTime, type BalanceEntry, type Ledger } from '../cards/ledger';
import { spendRefusal } from '../cards/spending';
import type { OnProgress } from '../tasks';
import { UserError } from '../userError';
import { randomId } from '../vault/crypto';
import type { RecordChange, VaultRecord } from '../vault/record';
import type { Vault } from '../vault/vault';
import { CARD_KIND, cardEdit, entryEdit, readCard } from './cardRecords';
import {
  PREFERENCES_ID,
  preferencesEdit,
  preferencesRules,
  readPreferences,
  type Preferences,
} from './preferences';

/** Replaced on every change. Cards that did not change keep their identity. */
export type WalletSnapshot = {
  cards: readonly Card[];
  cardsById: ReadonlyMap<string, Card>;
  preferences: Preferences;
};

/** A backup brings its own id, age and history; any other new card has at most a starting balance. */
export type NewCard = CardInput & {
  balanceMinor?: number | null;
  id?: string;
  createdAt?: number;
  history?: readonly BalanceEntry[];
};

/** Only what the user changed. A new balance or currency writes a Set. */
export type CardPatch = Partial<CardDetails> & { balanceMinor?: number };

const DELETED = 'This card has been deleted.';
const NO_LEDGER: Ledger = { balanceMinor: null, history: [], needsBalanceCheck: false };

/** In a patch, `undefined` leaves a field alone. Only `null` clears it. */
function given<T extends object>(patch: T): Partial<T> {
  return Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined)) as Partial<T>;
}

/** The cards and preferences in a vault, and every change that can be made to them. */
export class Wallet {
  snapshot: WalletSnapshot;

  constructor(
    readonly vault: Vault,
    private readonly regionCurrency: string,
    onChange?: (snapshot: WalletSnapshot) => void,
  ) {
    const roots = vault.allSlots().flatMap(({ record }) => (record.parent ? [] : record));
    this.snapshot = this.project(roots, undefined);
    vault.subscribe((records) => {
      if (records.length === 0) return;
      this.snapshot = this.project(records, this.snapshot);
      onChange?.(this.snapshot);
    });
  }

  /** Adds all of the cards or none. One whose id the wallet already holds stays as it is. */
  async addCards(cards: readonly NewCard[], onProgress?: OnProgress): Promise<void> {
    const plan = (): RecordChange[] => [
      ...cards.flatMap((card) => this.creationOf(card)),
      ...this.currencyPin(),
    ];
    await this.vault.write(plan, onProgress);
  }

  async addCard(card: NewCard): Promise<string> {
    const id = card.id ?? this.newId();
    await this.addCards([{ ...card, id }]);
    return id;
  }

  updateCard(id: string, patch: CardPatch): Promise<void> {
    return this.updateCards([id], patch);
  }

  updateCards(ids: readonly string[], patch: CardPatch): Promise<void> {
    return this.vault.write(() => ids.flatMap((id) => this.revisionOf(id, patch)));
  }

  /** The changes that apply a patch, for callers that write them together with records of their own. */
  revisionOf(id: string, { balanceMinor, ...patch }: CardPatch, note?: string): RecordChange[] {
    const card = this.requireCard(id);
    const details = checked(cardRules, { ...card, ...given(patch) });
    if (details.expiresOn !== card.expiresOn) details.snoozedUntil = null;
    const edit = cardEdit(id, details, card.createdAt);
    if (balanceMinor !== undefined) {
      const kind = card.balanceMinor === null ? 'initial' : 'set';
      return [edit, entryEdit(id, this.newEntry(card, kind, balanceMinor, details.currency, note))];
    }
    // The currency shown is the balance's. Storing it unasked would hide that two phones disagree about it.
    if (details.currency === card.currency) delete edit.set.currency;
    else if (card.balanceMinor !== null) throw new UserError(`Enter the balance in ${details.currency}.`);
    return [edit];
  }

  setBalance(id: string, balanceMinor: number, note?: string): Promise<void> {
    return this.vault.write(() => this.revisionOf(id, { balanceMinor }, note));
  }

  spend(id: string, amountMinor: number, note?: string): Promise<void> {
    return this.vault.write(() => {
      const card = this.requireCard(id);
      const refusal = spendRefusal(card, amountMinor);
      if (refusal) throw new UserError(refusal);
      return [entryEdit(id, this.newEntry(card, 'spend', amountMinor, card.currency, note))];
    });
  }

  /** Undoing the Set that changed a card's currency changes it back. */
  undoEntry(entryId: string): Promise<void> {
    return this.vault.write(() => {
      const card = this.snapshot.cardsById.get(this.vault.get(entryId)?.parent ?? '');
      if (!card) return [];
      const { currency } = foldLedger(
        card.history.filter(({ id }) => id !== entryId),
        card.currency,
      );
      const relabel = currency === card.currency ? [] : [{ id: card.id, kind: CARD_KIND, set: { currency } }];
      return [{ id: entryId, remove: true }, ...relabel];
    });
  }

  deleteCard(id: string): Promise<void> {
    return this.vault.write(() => [{ id, remove: true }]);
  }

  setPreferences(patch: Partial<Preferences>): Promise<void> {
    return this.vault.write(() => [preferencesEdit(checked(preferencesRules.partial(), given(patch)))]);
  }

  newId(): string {
    return randomId(this.vault.options.crypto);
  }

  private requireCard(id: string): Card {
    const card = this.snapshot.cardsById.get(id);
    if (!card) throw new UserError(DELETED);
    return card;
  }

  private creationOf({
    id = this.newId(),
    createdAt,
    balanceMinor = null,
    history,
    ...input
  }: NewCard): RecordChange[] {
    if (this.snapshot.cardsById.has(id)) return [];
    if (this.vault.get(id)) throw new UserError(DELETED);
    const details = checked(cardRules, input);
    const entries =
      history ??
      (balanceMinor === null ? [] : [this.newEntry(NO_LEDGER, 'initial', balanceMinor, details.currency)]);
    return [
      ...entries.map((entry) => entryEdit(id, entry)),
      cardEdit(id, details, createdAt ?? this.vault.options.now()),
    ];
  }

  /** The first card fixes the primary currency, so that a phone set to another region shows the same total. */
  private currencyPin(): RecordChange[] {
    const isFirst =
      this.snapshot.cards.length === 0 && !this.vault.get(PREFERENCES_ID)?.fields.primaryCurrency;
    return isFirst ? [{ ...preferencesEdit({ primaryCurrency: this.regionCurrency }), isDefault: true }] : [];
  }

  private newEntry(
    ledger: Ledger,
    kind: BalanceEntry['kind'],
    amount: number,
    currency: string,
    note?: string,
  ): BalanceEntry {
    return {
      id: this.newId(),
      kind,
      amountMinor: checked(amountRule, amount),
      currency,
      at: nextEntryTime(ledger.history, this.vault.options.now()),
      note: checked(entryNoteRule, note),
      replacedMinor: kind === 'set' ? ledger.balanceMinor : null,
    };
  }

  private project(records: VaultRecord[], before: WalletSnapshot | undefined): WalletSnapshot {
    const touched = new Set(records.map(({ id, parent }) => parent ?? id));
    const cardsById = new Map(before?.cardsById);
    for (const id of touched) {
      const record = this.vault.get(id);
      if (record?.kind === CARD_KIND && !record.deleted)
        cardsById.set(id, readCard(record, this.vault.childrenOf(id)));
      else cardsById.delete(id);
    }
    const preferences =
      before && !touched.has(PREFERENCES_ID)
        ? before.preferences
        : readPreferences(this.vault.get(PREFERENCES_ID), this.regionCurrency);
    return { cards: [...cardsById.values()], cardsById, preferences };
  }
}
