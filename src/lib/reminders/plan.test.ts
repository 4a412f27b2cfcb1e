import { seededRandom } from '../../../dev/random';
import {
  chosenTimes,
  nineOClock,
  planInput,
  randomCard,
  remindedCard,
  unannounced,
} from '../../../test/fakes/remindedCards';
import { setTimeZone } from '../../../test/fakes/timeZone';
import { addDays, localDateOf } from '../cards/calendarDate';
import { fireTimeOn } from './mornings';
import { planReminders } from './plan';

const TODAY = '2027-01-07';
const NOON = `${TODAY}T12:00`;

const noticesFor = (cards, now = NOON, changes) => planReminders(planInput(cards, now, changes)).notices;
const timesOf = (notices) => notices.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
const daysOf = (notices) => notices.map(({ fireAt }) => localDateOf(fireAt));

function walletOf(count, days, seed) {
  const random = seededRandom(seed);
  return Array.from({ length: count }, () => randomCard(random, TODAY, days));
}

test('a card is announced at 09:00 on each chosen day', () => {
  setTimeZone('UTC');
  expect(noticesFor([remindedCard()])).toEqual([
    {
      id: 'reminder-2027-01-20',
      cardIds: ['Cinema'],
      fireAt: Date.parse('2027-01-20T09:00Z'),
      title: 'Spendby',
      text: 'Cinema card expires in 7 days — 18.50 left.',
    },
    {
      id: 'reminder-2027-01-26',
      cardIds: ['Cinema'],
      fireAt: Date.parse('2027-01-26T09:00Z'),
      title: 'Spendby',
      text: 'Cinema card expires tomorrow — 18.50 left.',
    },
  ]);
});

test.each([
  ['Europe/Berlin', '2027-03-31', ['2027-03-24T08:00', '2027-03-30T07:00']],
  ['America/Los_Angeles', '2027-03-15', ['2027-03-08T17:00', '2027-03-14T16:00']],
  ['Pacific/Auckland', '2027-04-05', ['2027-03-28T20:00', '2027-04-03T21:00']],
  ['Australia/Lord_Howe', '2027-04-05', ['2027-03-28T22:00', '2027-04-03T22:30']],
  ['Asia/Kolkata', '2028-03-01', ['2028-02-23T03:30', '2028-02-29T03:30']],
])('the hour holds across a change of the clocks or a leap day in %s', (zone, expiresOn, times) => {
  setTimeZone(zone);
  expect(timesOf(noticesFor([remindedCard({ expiresOn })]))).toEqual(times);
});

test.each([
  ['08:59:59', ['2027-01-20', '2027-01-26']],
  ['09:00:00', ['2027-01-26']],
])('at %s on a reminder day, what is planned is %j', (time, days) => {
  expect(daysOf(noticesFor([remindedCard()], `2027-01-20T${time}`))).toEqual(days);
});

test.each([
  { status: 'archived' },
  { status: 'empty' },
  { expiresOn: null },
  { expiresOn: '2026-12-31' },
  { reminderOffsets: [] },
])('a card with %j has no reminder', (changes) => expect(noticesFor([remindedCard(changes)])).toEqual([]));

test.each([
  ['2027-01-08', ['2027-01-08', '2027-01-20', '2027-01-26']],
  ['2027-01-20', ['2027-01-20', '2027-01-26']],
  ['2027-01-27', ['2027-01-20', '2027-01-26', '2027-01-27']],
  ['2027-01-28', ['2027-01-20', '2027-01-26']],
])('a snooze until %s adds at most one morning, never after the expiry', (snoozedUntil, days) => {
  const notices = noticesFor([remindedCard({ snoozedUntil })]);
  expect(daysOf(notices)).toEqual(days);
  expect(notices.flatMap(({ cardIds }) => cardIds)).toHaveLength(days.length);
});

test('cards that share a morning share a notification, soonest first', () => {
  const [notice] = noticesFor([
    remindedCard(),
    remindedCard({ retailer: 'Zoo', expiresOn: '2027-01-21', reminderOffsets: [1] }),
  ]);
  expect(notice).toMatchObject({
    cardIds: ['Zoo', 'Cinema'],
    title: '2 cards to spend',
    text: 'Zoo card expires tomorrow — 18.50 left.\nCinema card expires in 7 days — 18.50 left.',
  });
});

describe('where the system pauses unused apps', () => {
  const onAndroid = (expiresOn) =>
    noticesFor([remindedCard({ expiresOn })], NOON, { pausesUnusedApps: true });

  test('a check-in comes after 60 days, only if reminders lie beyond it', () => {
    expect(daysOf(onAndroid('2027-03-09'))).toEqual(['2027-03-02', '2027-03-08']);
    expect(onAndroid('2027-03-09')[1].text).not.toContain('Open Spendby');
    expect(daysOf(onAndroid('2027-12-31'))).toEqual(['2027-03-08', '2027-12-24', '2027-12-30']);
    expect(onAndroid('2027-12-31')[0]).toMatchObject({
      cardIds: [],
      text: expect.stringMatching(/^Open Spendby/),
    });
  });

  test('the check-in joins a reminder of the same morning', () => {
    const notices = onAndroid('2027-03-15');
    expect(daysOf(notices)).toEqual(['2027-03-08', '2027-03-14']);
    expect(notices[0].text).toMatch(/^Cinema card expires in 7 days — 18.50 left.\nOpen Spendby/);
  });
});

describe('with more mornings than the system keeps', () => {
  const now = new Date(NOON).getTime();
  const mentions = (notices, until) =>
    notices
      .flatMap(({ fireAt, cardIds }) => (fireAt <= until ? cardIds.map((id) => `${fireAt} ${id}`) : []))
      .sort();
  const chosen = (cards) =>
    cards.flatMap((card) => chosenTimes(card, now).map((fireAt) => ({ fireAt, cardIds: [card.id] })));

  test.each([
    [100, 5],
    [200, 1],
    [1000, 2],
  ])('%i cards over %i years are all announced, and the next 30 days are exact', (count, years) => {
    for (let seed = 1; seed <= 10; seed++) {
      const cards = walletOf(count, years * 365, seed);
      const { notices, exactUntil } = planReminders(planInput(cards, now));
      expect(new Set(daysOf(notices)).size).toBe(62);
      expect(notices).toHaveLength(62);
      expect(unannounced(cards, now, notices)).toEqual([]);
      const until = fireTimeOn(exactUntil);
      expect(until).toBeGreaterThanOrEqual(nineOClock(now, 30));
      expect(mentions(notices, until)).toEqual(mentions(chosen(cards), until));
      for (const { text, cardIds } of notices) {
        const more = Number(/and (\d+) more$/.exec(text)?.[1] ?? 0);
        expect(text.match(/expires/g).length + more).toBe(cardIds.length);
      }
    }
  });

  test('a digest comes as early as its last card allows', () => {
    const cards = ['2027-06-02', '2027-06-12', '2027-07-01', '2027-07-02'].map((expiresOn) =>
      remindedCard({ id: expiresOn, expiresOn, reminderOffsets: [1] }),
    );
    const { notices } = planReminders(planInput(cards.slice(0, 2), now), 1);
    expect(daysOf(notices)).toEqual(['2027-05-13']);
    expect(daysOf(planReminders(planInput(cards, now), 2).notices)).toEqual(['2027-06-01', '2027-06-02']);
  });

  test('a snooze does not stand in for the warning before a far-off expiry', () => {
    const cards = walletOf(100, 1825, 1).map((card) => ({ ...card, snoozedUntil: addDays(TODAY, 1) }));
    expect(unannounced(cards, now, noticesFor(cards))).toEqual([]);
  });

  test('when even digests do not fit, the user is asked to open the app before any card is missed', () => {
    const cards = walletOf(1000, 3650, 1);
    const notices = noticesFor(cards);
    const asking = notices.filter(({ text }) => text.includes('Open Spendby'));
    const windowsOpen = unannounced(cards, now, notices).map((card) =>
      nineOClock(chosenTimes(card, now).at(-1), -29),
    );
    expect([notices.length, asking.length]).toEqual([62, 1]);
    expect(windowsOpen).not.toEqual([]);
    expect(asking[0].fireAt).toBeLessThan(Math.min(...windowsOpen));
    expect(mentions(notices, nineOClock(now, 30))).toEqual(mentions(chosen(cards), nineOClock(now, 30)));
  });

  test('the order in which cards arrive does not change the plan', () => {
    const cards = walletOf(300, 730, 2);
    expect(noticesFor([...cards].reverse())).toEqual(noticesFor(cards));
  });
});
