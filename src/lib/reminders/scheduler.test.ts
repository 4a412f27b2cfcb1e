import { remindedCard } from '../../../test/fakes/remindedCards';
import { RemindingPhone } from '../../../test/fakes/remindingPhone';
import { setTimeZone } from '../../../test/fakes/timeZone';

const [WEEK_BEFORE, DAY_BEFORE] = ['reminder-2027-01-20', 'reminder-2027-01-26'];
const armedIds = (phone) => phone.notifier.armed.map(({ id }) => id);

async function phoneWith(cards = [remindedCard()], now = '2027-01-07T12:00') {
  const phone = new RemindingPhone(cards, now);
  await phone.reconcile();
  return phone;
}

test('an unchanged plan costs no calls', async () => {
  const phone = await phoneWith();
  expect(armedIds(phone)).toEqual([WEEK_BEFORE, DAY_BEFORE]);
  expect(await phone.reconcile()).toEqual([]);
});

test('runs that overlap double nothing, and the last change wins', async () => {
  const phone = new RemindingPhone([remindedCard()], '2027-01-07T12:00');
  const runs = [phone.scheduler.reconcile(), phone.scheduler.reconcile()];
  while (phone.notifier.calls.length === 0) await Promise.resolve();
  phone.cards = [remindedCard({ reminderOffsets: [1] })];
  await Promise.all([...runs, phone.scheduler.reconcile()]);
  expect(phone.notifier.calls).toEqual([
    `schedule ${WEEK_BEFORE}`,
    `schedule ${DAY_BEFORE}`,
    `cancel ${WEEK_BEFORE}`,
  ]);
});

test('a spend rewrites only the notifications that list its card', async () => {
  const other = remindedCard({ retailer: 'Zoo', expiresOn: '2027-03-01' });
  const phone = await phoneWith([remindedCard(), other]);
  phone.cards = [remindedCard({ balanceMinor: 50 }), other];
  expect(await phone.reconcile()).toEqual([`schedule ${WEEK_BEFORE}`, `schedule ${DAY_BEFORE}`]);
});

test('alarms that a reboot or a force-stop lost are set again at the next start, although still listed', async () => {
  const phone = await phoneWith();
  phone.notifier.loseAlarms();
  expect(await phone.notifier.pending()).toHaveLength(2);
  phone.restart();
  await phone.reconcile();
  expect(armedIds(phone)).toEqual([WEEK_BEFORE, DAY_BEFORE]);
});

test('a locked vault cancels nothing', async () => {
  const phone = await phoneWith();
  phone.cards = null;
  phone.restart();
  expect(await phone.reconcile()).toEqual([]);
});

test('without permission nothing is scheduled, and with it everything is again', async () => {
  const phone = await phoneWith();
  phone.notifier.state = 'denied';
  await phone.reconcile();
  expect(armedIds(phone)).toEqual([]);
  expect(phone.schedule).toMatchObject({ permission: 'denied', notices: [], failed: false });
  phone.notifier.state = 'granted';
  await phone.reconcile();
  expect(armedIds(phone)).toEqual([WEEK_BEFORE, DAY_BEFORE]);
});

test('this morning’s notification is left to come late, unless its card no longer wants it', async () => {
  const phone = await phoneWith();
  phone.now = new Date('2027-01-20T09:10').getTime();
  phone.restart();
  expect(await phone.reconcile()).toEqual([`schedule ${DAY_BEFORE}`]);
  phone.cards = [remindedCard({ retailer: 'Another' })];
  expect(await phone.reconcile()).toContain(`cancel ${WEEK_BEFORE}`);
});

test('a card saved seconds before 09:00 gets that morning’s reminder, which a restart then leaves alone', async () => {
  const phone = await phoneWith([remindedCard()], '2027-01-26T08:59:40');
  expect(armedIds(phone)).toEqual([DAY_BEFORE]);
  phone.restart();
  expect(await phone.reconcile()).toEqual([]);
});

test('after travel, reminders move to 09:00 in the new zone', async () => {
  setTimeZone('Europe/Berlin');
  const phone = await phoneWith();
  setTimeZone('America/New_York');
  await phone.reconcile();
  expect(phone.notifier.armed[0].fireAt).toBe(Date.parse('2027-01-20T14:00Z'));
});

test('a morning that a flight across the date line skips keeps its reminder', async () => {
  setTimeZone('America/Los_Angeles');
  const phone = await phoneWith([remindedCard()], '2027-01-26T08:00');
  setTimeZone('Pacific/Auckland');
  await phone.reconcile();
  expect(armedIds(phone)).toEqual([DAY_BEFORE]);
});

test('nothing is rescheduled in the course of a 23-hour day', async () => {
  setTimeZone('Europe/Berlin');
  const phone = await phoneWith([remindedCard({ expiresOn: '2027-04-04' })], '2027-03-27T23:00');
  for (let step = 0; step < 50; step++) {
    phone.wait(30 * 60_000);
    expect(await phone.reconcile()).toEqual([]);
  }
  expect(phone.notifier.delivered.map(({ fireAt }) => fireAt)).toEqual([Date.parse('2027-03-28T07:00Z')]);
});

test('a refused notification is reported, taken off the list and tried again, and the others stand', async () => {
  const phone = new RemindingPhone([remindedCard()], '2027-01-07T12:00');
  phone.notifier.refuses = ({ id }) => id === WEEK_BEFORE;
  await phone.reconcile();
  expect(phone.schedule).toMatchObject({ failed: true, notices: [{ id: DAY_BEFORE }] });
  expect(await phone.notifier.pending()).toEqual(phone.schedule.notices);
  phone.notifier.refuses = () => false;
  expect(await phone.reconcile()).toEqual([`schedule ${WEEK_BEFORE}`]);
  expect(phone.schedule.failed).toBe(false);
});

test('a list that cannot be read is a failure, and nothing is touched', async () => {
  const phone = await phoneWith();
  jest.spyOn(phone.notifier, 'pending').mockRejectedValueOnce(new Error('No service'));
  expect(await phone.reconcile()).toEqual([]);
  expect(phone.schedule.failed).toBe(true);
});

test('a test notification outlives a run, and clearing takes everything', async () => {
  const phone = await phoneWith();
  await phone.scheduler.sendTest(() => phone.now);
  await phone.reconcile();
  expect(armedIds(phone)).toEqual(['test', WEEK_BEFORE, DAY_BEFORE]);
  await phone.scheduler.clear();
  expect([armedIds(phone), phone.schedule.notices]).toEqual([[], []]);
});

test('a thousand cards on one morning make a notification of modest size that counts them all', async () => {
  const phone = await phoneWith(
    Array.from({ length: 1000 }, () => remindedCard({ id: crypto.randomUUID() })),
  );
  expect(JSON.stringify(phone.notifier.armed[0]).length).toBeLessThan(10_000);
  expect(phone.notifier.armed[0].text).toMatch(/and 997 more$/);
  expect(await phone.reconcile()).toEqual([]);
});
