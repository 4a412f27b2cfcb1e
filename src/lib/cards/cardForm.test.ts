import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { cardFormRules, editsTo, formValuesOf } from './cardForm';
import { MAX_LENGTH } from './cardRules';

const read = (card, typed) =>
  cardFormRules('.', Boolean(card.id)).safeParse({ ...formValuesOf(card), ...typed });

async function savedCard() {
  const wallet = await localWallet();
  await wallet.addCard(sampleCard({ pin: '1', archived: true }));
  return { wallet, opened: wallet.snapshot.cards[0] };
}

test.each(['retailer', 'cardNumber', 'pin', 'barcodeValue', 'notes'])(
  '%s takes its limit and no more',
  (field) => {
    expect(read(sampleCard(), { [field]: '🎁'.repeat(MAX_LENGTH[field]) }).success).toBe(true);
    expect(read(sampleCard(), { [field]: 'x'.repeat(MAX_LENGTH[field] + 1) }).error.issues).toMatchObject([
      { path: [field] },
    ]);
  },
);

test('a blank balance is no balance on a new card, and an error on one that has a balance', async () => {
  expect(read(sampleCard(), { balance: ' ' }).data.balanceMinor).toBeNull();
  expect(read((await savedCard()).opened, { balance: '' }).error.issues).toMatchObject([
    { path: ['balance'] },
  ]);
});

test('saving keeps what another phone changed while the form was open', async () => {
  const { wallet, opened } = await savedCard();
  await wallet.spend(opened.id, 2000);
  await wallet.updateCard(opened.id, { pin: '2' });
  await wallet.updateCard(
    opened.id,
    editsTo(opened, read(opened, { notes: 'From Gran', balance: '50' }).data),
  );
  expect(wallet.snapshot.cards).toMatchObject([
    { balanceMinor: 3000, pin: '2', notes: 'From Gran', archived: true },
  ]);
});

test('a new currency restates the balance in it', async () => {
  const { opened } = await savedCard();
  expect(editsTo(opened, read(opened, { currency: 'JPY' }).data)).toEqual({
    currency: 'JPY',
    balanceMinor: 50,
  });
  expect(editsTo(opened, read(opened, {}).data)).toEqual({});
});
