import { statusOf, type Card, type CardDetails } from '../cards/card';
import { foldLedger, type BalanceEntry } from '../cards/ledger';
import { valuesOf, type RecordEdit, type VaultRecord } from '../vault/record';

/** Number and barcode describe one piece of plastic, so two phones' versions of them are never mixed. */
type Code = Pick<CardDetails, 'cardNumber' | 'barcodeValue' | 'barcodeFormat'>;
type CardValues = Omit<CardDetails, keyof Code> & { code: Code; createdAt: number };

export const CARD_KIND = 'card';
const ENTRY_KIND = 'entry';

export function cardEdit(id: string, details: CardDetails, createdAt: number): RecordEdit {
  const { cardNumber, barcodeValue, barcodeFormat, ...rest } = details;
  const set: CardValues = { ...rest, code: { cardNumber, barcodeValue, barcodeFormat }, createdAt };
  return { id, kind: CARD_KIND, set };
}

export function entryEdit(cardId: string, { id, ...entry }: BalanceEntry): RecordEdit {
  const { kind, amountMinor, currency, at, note, replacedMinor } = entry;
  return {
    id,
    kind: ENTRY_KIND,
    parent: cardId,
    set: { entry: { kind, amountMinor, currency, at, note, replacedMinor } },
  };
}

export function readCard(record: VaultRecord, children: VaultRecord[]): Card {
  const { code, ...values } = valuesOf(record) as CardValues;
  const entries = children
    .filter(({ kind }) => kind === ENTRY_KIND)
    .map((child) => ({ id: child.id, ...(valuesOf(child).entry as Omit<BalanceEntry, 'id'>) }));
  const ledger = foldLedger(entries, values.currency);
  const status = statusOf(values.archived, ledger.balanceMinor);
  // One phone can enter a date while another says that there is none. The date wins, so that it is reminded of.
  const neverExpires = values.neverExpires && values.expiresOn === null;
  return { ...values, ...code, ...ledger, id: record.id, neverExpires, status, updatedAt: record.updatedAt };
}
