import { seededRandom } from '../../../dev/random';
import { chosenTimes, nineOClock, randomCard, unannounced } from '../../../test/fakes/remindedCards';
import { RemindingPhone } from '../../../test/fakes/remindingPhone';
import { setTimeZone } from '../../../test/fakes/timeZone';
import { addDays, localDateOf } from '../cards/calendarDate';
import { planReminders } from './plan';

const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
];
const SEEDS = Number(process.env.REMINDER_SEEDS ?? 6);
const RUNS = ZONES.flatMap((zone, index) =>
  Array.from({ length: SEEDS }, (_, run) => [zone, run * ZONES.length + index]),
);
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const newCards = (phone, random, count, days = 730) =>
  Array.from({ length: count }, () => randomCard(random, localDateOf(phone.now), days));

function changeOne(phone, random, changes) {
  const chosen = random.pick(phone.cards);
  phone.cards = phone.cards.map((card) => (card === chosen ? { ...card, ...changes, id: card.id } : card));
}

const EVENTS = {
  add: (phone, random) => phone.cards.push(...newCards(phone, random, 1, 40)),
  edit: (phone, random) => changeOne(phone, random, newCards(phone, random, 1, 90)[0]),
  spend: (phone, random) => changeOne(phone, random, { balanceMinor: 1 + random.below(1000) }),
  spendAll: (phone, random) => changeOne(phone, random, { balanceMinor: 0, status: 'empty' }),
  archive: (phone, random) => changeOne(phone, random, { status: 'archived' }),
  snooze: (phone, random) => changeOne(phone, random, { snoozedUntil: addDays(localDateOf(phone.now), 3) }),
  remove: (phone, random) => phone.cards.splice(random.below(phone.cards.length), 1),
  sync(phone, random) {
    phone.cards = [
      ...newCards(phone, random, random.below(30)),
      ...phone.cards.filter(() => random.chance(0.9)),
    ];
  },
  forceStop(phone) {
    phone.notifier.loseAlarms();
    phone.restart();
  },
  waitHours: (phone, random) => phone.wait(random.below(30 * HOUR_MS)),
  waitWeeks: (phone, random) => phone.wait(random.below(120 * DAY_MS)),
  clockBack: (phone, random) => phone.wait(-random.below(3 * DAY_MS)),
};

test.each(RUNS)('whatever happens, the system holds just the plan (%s, seed %i)', async (zone, seed) => {
  setTimeZone(zone);
  const random = seededRandom(seed);
  const phone = new RemindingPhone([], '2027-01-07T08:30', { pausesUnusedApps: random.chance(0.5) });
  phone.cards = newCards(phone, random, random.below(60));

  for (let step = 0; step < 40; step++) {
    // Most events come while the run for the one before is still under way.
    const event = random.pick(Object.values(EVENTS));
    if (event !== EVENTS.forceStop) void phone.scheduler.reconcile();
    for (let turns = random.below(6); turns > 0; turns--) await Promise.resolve();
    event(phone, random);
    await phone.reconcile();

    const { cards, now, notifier } = phone;
    const isToCome = ({ fireAt }) => fireAt > now;
    const armed = notifier.armed.filter(isToCome);
    const listed = await notifier.pending();
    expect(JSON.stringify(armed)).toBe(JSON.stringify(planReminders(phone.input()).notices));
    expect(
      listed.filter((notice) => isToCome(notice) || localDateOf(notice.fireAt) !== localDateOf(now)),
    ).toHaveLength(armed.length);
    expect(new Set(listed.map(({ fireAt }) => localDateOf(fireAt))).size).toBe(listed.length);
    expect(unannounced(cards, now, armed)).toEqual([]);

    const horizon = nineOClock(now, 30);
    const wanted = cards.flatMap((card) =>
      chosenTimes(card, now).flatMap((time) => (time <= horizon ? `${time} ${card.id}` : [])),
    );
    const held = armed.flatMap(({ fireAt, cardIds }) =>
      fireAt <= horizon ? cardIds.map((id) => `${fireAt} ${id}`) : [],
    );
    expect(held.sort()).toEqual(wanted.sort());
  }
});

test.each(RUNS)(
  'opening the app at any time costs no card its last warning (%s, seed %i)',
  async (zone, seed) => {
    setTimeZone(zone);
    const random = seededRandom(seed);
    const [count, days] = seed % 6 === 0 ? [1000, 730] : [100, 1825];
    const phone = new RemindingPhone([], '2027-01-07T12:00');
    const start = phone.now;
    phone.cards = newCards(phone, random, count, days);

    while (phone.now < start + days * DAY_MS) {
      if (random.chance(0.5)) phone.restart();
      await phone.reconcile();
      // Half of the visits fall within two minutes of a notification, on either side.
      const near = random.chance(0.5) && random.pick(phone.notifier.armed);
      const visit = near
        ? near.fireAt - 120_000 + random.below(240_000)
        : phone.now + random.below(200 * DAY_MS);
      phone.wait(Math.max(1, visit - phone.now));
    }
    expect(unannounced(phone.cards, start, phone.notifier.delivered)).toEqual([]);
    const ids = phone.notifier.delivered.map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  },
);
