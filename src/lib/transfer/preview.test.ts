import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { benchCards } from '../../../dev/bench/wallets';
import { readAnyFile } from '../../../dev/transfer/importReport';
import { regionOf } from '../cards/region';
import { toUtf8 } from '../vault/crypto';
import { entryEdit } from '../wallet/cardRecords';
import { readContent } from './backupContent';
import { preferencesOffer, sortAgainst } from './preview';

const PREFERENCES = { primaryCurrency: 'EUR', defaultOffsets: [14] };
const [CARD, OTHER] = benchCards(2, 5);

const backupOf = (...cards) => readContent({ cards, preferences: PREFERENCES });
const csv = (text) => readAnyFile(toUtf8(text), regionOf('en-US'));

async function bring(into, reading) {
  const { fresh } = sortAgainst(into, (await reading).cards);
  await into.addCards([...fresh.values()]);
  return fresh.size;
}

let wallet;
beforeEach(async () => (wallet = await localWallet()));

test('three cards imported twice are three cards', async () => {
  const file = csv('Store,Number\nA,1001\nB,1001\nC,3003');
  expect([await bring(wallet, file), await bring(wallet, file)]).toEqual([3, 0]);
});

test('two files that reuse an id for different cards both keep theirs', async () => {
  await bring(wallet, csv('_id,store,cardid\n1,A,1001'));
  await bring(wallet, csv('_id,store,cardid\n1,B,2002'));
  await bring(wallet, backupOf(CARD));
  await bring(wallet, backupOf({ ...OTHER, id: CARD.id, history: CARD.history }));
  expect(wallet.snapshot.cards.map(({ cardNumber, history }) => [cardNumber, history.length])).toEqual([
    ['1001', 0],
    ['2002', 0],
    [CARD.cardNumber, 10],
    [OTHER.cardNumber, 10],
  ]);
});

test('a card is known by its number however that is spaced, unless its PIN differs', async () => {
  await wallet.addCards([sampleCard(), sampleCard({ retailer: 'Café', cardNumber: 'AB-12', pin: '1111' })]);
  const { cards } = await csv(
    'Store,Card number,PIN\nBooks,6035 7188 0042 1937,9\nCAFE,ab12,2222\nCAFE,ab12,1111',
  );
  expect(sortAgainst(wallet, cards).held).toEqual([cards[0], cards[2]]);
});

test('a retailer is the same whichever apostrophe the keyboard typed', async () => {
  await wallet.addCard(sampleCard({ retailer: 'Macy’s', cardNumber: '1001' }));
  expect(await bring(wallet, csv("Store,Number\nMacy's,1001"))).toBe(0);
});

test('a live card keeps what has happened to it since the backup', async () => {
  await wallet.addCard(CARD);
  await wallet.updateCard(CARD.id, { cardNumber: '42', balanceMinor: 7 });
  expect(await bring(wallet, backupOf(CARD))).toBe(0);
  expect(wallet.snapshot.cards).toMatchObject([{ cardNumber: '42', balanceMinor: 7 }]);
});

test('a deleted card returns once, under the same ids on every phone, however often it is deleted', async () => {
  const phones = [wallet, await localWallet()];
  for (const phone of phones) {
    await phone.addCard(CARD);
    for (let round = 0; round < 2; round++) {
      await phone.deleteCard(phone.snapshot.cards[0].id);
      expect([await bring(phone, backupOf(CARD)), await bring(phone, backupOf(CARD))]).toEqual([1, 0]);
    }
  }
  const [here, there] = phones.map(({ snapshot }) => snapshot.cards[0]);
  expect(here.history).toHaveLength(10);
  expect([here.id, here.history]).toEqual([there.id, there.history]);
});

test('an import that was cut short is completed without doubling its entries', async () => {
  await wallet.vault.write(() => CARD.history.slice(0, 4).map((entry) => entryEdit(CARD.id, entry)));
  await bring(wallet, backupOf(CARD));
  expect(wallet.snapshot.cards).toMatchObject([CARD]);
});

test('preferences that the account has chosen are told from those that the app chose', async () => {
  await wallet.addCard(CARD);
  expect(preferencesOffer(wallet, PREFERENCES)).toEqual({ changes: PREFERENCES, overrules: false });
  await wallet.setPreferences({ primaryCurrency: 'EUR', defaultOffsets: [7] });
  expect(preferencesOffer(wallet, PREFERENCES)).toEqual({
    changes: { defaultOffsets: [14] },
    overrules: true,
  });
  await wallet.setPreferences(PREFERENCES);
  expect(preferencesOffer(wallet, PREFERENCES)).toBeNull();
});
