import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { addDays, addMonths, calendarDate, lastDayOfMonth } from './calendarDate';
import { formatDate } from './dateText';
import { timeLeftText } from './expiry';
import { findByNumber, lastDigits, lookalikesAmong } from './numbers';
import { overviewOf } from './overview';
import { searchCards } from './search';

const TODAY = '2027-01-07';
const names = (cards) => [...cards].map(({ retailer }) => retailer);

async function cardsOf(...cards) {
  const wallet = await localWallet();
  await wallet.addCards(
    cards.map(([retailer, days, rest]) =>
      sampleCard({ retailer, expiresOn: days === null ? null : addDays(TODAY, days), ...rest }),
    ),
  );
  return wallet.snapshot.cards;
}

test('the stack, Attention and the totals of a mixed wallet', async () => {
  const cards = await cardsOf(
    ['long expired', -90],
    ['expired', -1],
    ['no expiry', null],
    ['31 days', 31],
    ['30 days', 30, { currency: 'EUR' }],
    ['last day', 0],
    ['empty', 5, { balanceMinor: 0 }],
    ['no balance', 200, { balanceMinor: null }],
    ['archived', 2, { archived: true, balanceMinor: 700 }],
  );
  const { stack, attention, ...sums } = overviewOf(cards, 'active', TODAY, 'USD');
  expect(names(stack)).toEqual([
    'last day',
    'empty',
    '30 days',
    '31 days',
    'no balance',
    'no expiry',
    'expired',
    'long expired',
  ]);
  expect(names(attention)).toEqual(['last day', '30 days', 'no balance', 'expired', 'long expired', 'empty']);
  const others = [{ currency: 'EUR', minor: 5000 }];
  expect(sums).toEqual({
    total: { primaryMinor: 25000, others },
    expiring: { primaryMinor: 5000, others },
    expiredMinor: 10000,
  });
  expect(overviewOf(cards, 'archived', TODAY, 'USD')).toMatchObject({
    attention: [],
    total: { primaryMinor: 700 },
  });
});

test.each([
  ['CAFE', ['Café Zürich']],
  ['zür caf', ['Café Zürich']],
  ['renée', ['Books']],
  ["macy's", ['Macy’s']],
  ['macys', ['Macy’s']],
  ['soren strasse', ['Macy’s']],
  ['1937', ['Café Zürich']],
  ['42 1937', ['Café Zürich']],
  ['6035', []],
  ['.*', []],
  ['-', []],
])('searching for %j', async (query, found) => {
  const cards = await cardsOf(
    ['Café Zürich', null],
    ['Books', null, { cardNumber: '555001', notes: 'From RENEE' }],
    ['Macy’s', null, { cardNumber: '555002', notes: 'Søren, Hauptstraße' }],
  );
  expect(names(searchCards(cards, query))).toEqual(found);
});

test('numbers match whatever their spacing, and a short one is never shown whole', async () => {
  const cards = await cardsOf(['Café', null, { cardNumber: 'AB-12 34' }], ['CAFE', null], ['Other', null]);
  expect(findByNumber(cards, 'ab1234').retailer).toBe('Café');
  expect(findByNumber(cards, ' ')).toBeUndefined();
  expect(names(lookalikesAmong(cards))).toEqual(['Café', 'CAFE']);
  expect(['6035 7188 0042 1937', '1234', '7'].map(lastDigits)).toEqual(['1937', '34', '']);
});

test('dates are written in the region’s order, with the year when it is not this one', () => {
  expect(formatDate('2027-01-14', TODAY, 'dmy', { weekday: true })).toBe('Thu 14 Jan');
  expect(formatDate('2028-01-14', TODAY, 'mdy')).toBe('Jan 14, 2028');
  expect([-1, 0, 1, 20].map((days) => timeLeftText(addDays(TODAY, days), TODAY))).toEqual([
    'Expired',
    'Last day',
    '1 day left',
    '20 days left',
  ]);
});

test('months have their real lengths', () => {
  expect(lastDayOfMonth(2028, 2)).toBe('2028-02-29');
  expect(addMonths('2026-08-31', 6)).toBe('2027-02-28');
  expect([calendarDate(2027, 2, 29), calendarDate(2027, 13, 1), calendarDate(27, 1, 1)]).toEqual([
    null,
    null,
    null,
  ]);
});
