import { remindedCard } from '../../../test/fakes/remindedCards';
import { attentionReasonOf } from '../cards/attention';
import { addDays, fromDayNumber, toDayNumber } from '../cards/calendarDate';
import { offsetsToOffer, snoozesFor } from './gaps';
import { agendaOf, outlookOf, shortMoney, unremindedAmong } from './outlook';

const TODAY = '2027-01-07';
const TOMORROW = toDayNumber(TODAY) + 1;
const expiringIn = (days, changes) => remindedCard({ expiresOn: addDays(TODAY, days), ...changes });

test('the outlook sums money that can still be spent, and never adds currencies together', () => {
  const cards = [
    expiringIn(0, { balanceMinor: 100 }),
    expiringIn(30, { balanceMinor: 200 }),
    expiringIn(31, { balanceMinor: 400 }),
    expiringIn(5, { balanceMinor: 800, currency: 'EUR' }),
    expiringIn(-1),
    expiringIn(5, { status: 'archived' }),
    expiringIn(370),
    remindedCard({ expiresOn: null }),
  ];
  const { soon, months } = outlookOf(cards, TODAY, 'USD');
  const others = [{ currency: 'EUR', minor: 800 }];
  expect(soon).toEqual({ primaryMinor: 300, others });
  expect(months.slice(0, 2)).toEqual([
    { firstDay: '2027-01-01', primaryMinor: 100, soonMinor: 100, others },
    { firstDay: '2027-02-01', primaryMinor: 600, soonMinor: 200, others: [] },
  ]);
});

test.each([
  [15_000, 'USD', '$150.00'],
  [123_456, 'USD', '$1.2K'],
  [99_999_999, 'USD', '$1M'],
  [15_050, 'CAD', 'CA$151'],
  [250_000, 'JPY', '¥250K'],
])('%i %s is written over a bar as %s', (minor, currency, text) => {
  expect(shortMoney(minor, currency)).toBe(text);
});

test('the agenda lists reminders by day, and keeps this morning’s', () => {
  const agenda = agendaOf(
    [expiringIn(13, { retailer: 'Later' }), expiringIn(7, { reminderOffsets: [30, 7, 1] })],
    TODAY,
  );
  expect(
    agenda.map(({ day, entries }) => [
      fromDayNumber(day),
      ...entries.map(({ card, offset }) => `${card.id} ${offset}`),
    ]),
  ).toEqual([
    [TODAY, 'Cinema 7'],
    ['2027-01-13', 'Cinema 1', 'Later 7'],
    ['2027-01-19', 'Later 1'],
  ]);
});

test('each card that may hold money and has no reminder to come is listed with its reason', () => {
  const cards = [
    expiringIn(-1),
    remindedCard({ expiresOn: null, balanceMinor: null }),
    expiringIn(40, { reminderOffsets: [] }),
    expiringIn(3, { reminderOffsets: [30] }),
    expiringIn(3),
    expiringIn(3, { status: 'empty' }),
    expiringIn(3, { status: 'archived' }),
    remindedCard({ expiresOn: null, neverExpires: true }),
  ];
  expect(unremindedAmong(cards, TODAY, TOMORROW).map(({ gap }) => gap)).toEqual([
    'passed',
    'no-offsets',
    'no-expiry',
    'expired',
  ]);
});

test('a card emptied by conflicting balance entries is listed as having no reminder', () => {
  const card = expiringIn(20, { status: 'empty', balanceMinor: 0, needsBalanceCheck: true });
  expect(unremindedAmong([card], TODAY, TOMORROW)).toEqual([{ card, gap: 'balance-conflict' }]);
});

test('a card emptied by conflicting balance entries is not listed after its expiry', () => {
  const card = expiringIn(-1, { status: 'empty', balanceMinor: 0, needsBalanceCheck: true });
  expect(unremindedAmong([card], TODAY, TOMORROW)).toEqual([]);
});

test.each([
  [3, [30], [1]],
  [20, [30], [14]],
  [20, [], [7, 1]],
  [1, [30], []],
])('a card with %i days left and offsets %j is offered %j', (days, reminderOffsets, offered) => {
  expect(offsetsToOffer(expiringIn(days, { reminderOffsets }), [30, 7, 1], TOMORROW)).toEqual(offered);
});

test('no snooze is offered past the expiry', () => {
  const labels = (days) => snoozesFor(expiringIn(days), TODAY).map(({ label }) => label);
  expect([3, 2, 0].map(labels)).toEqual([['Tomorrow', 'In 3 days'], ['Tomorrow'], []]);
});

test('a card whose reminder fell due while the phone was off is still under Attention', () => {
  const reason = (days) => attentionReasonOf(expiringIn(days, { reminderOffsets: [30] }), TODAY);
  expect([31, 30, 29, 0].map(reason)).toEqual([null, 'expiring', 'expiring', 'expiring']);
});
