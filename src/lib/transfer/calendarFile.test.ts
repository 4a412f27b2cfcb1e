import ICAL from 'ical.js';
import { remindedCard, VOICE } from '../../../test/fakes/remindedCards';
import { calendarFile } from './calendarFile';

const NOW = new Date('2027-01-07T12:00').getTime();
const SECRETS = {
  cardNumber: '6035718800421937',
  pin: '4B21',
  barcodeValue: '9900001234567',
  notes: 'From Gran',
};

const card = (changes) => remindedCard({ id: 'one', createdAt: NOW, updatedAt: NOW, ...SECRETS, ...changes });
const textOf = (cards, voice = VOICE) => calendarFile(cards, NOW, voice).text;
const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));

function alarmsOf(event) {
  return event.component.getAllSubcomponents('valarm').map((alarm) => {
    const time = ICAL.Time.fromDateTimeString(`${event.startDate}T00:00:00`);
    time.addDuration(alarm.getFirstPropertyValue('trigger'));
    return `${time} ${alarm.getFirstPropertyValue('description')}`;
  });
}

test('another parser reads an all-day event, with an alarm at 09:00 for each offset', () => {
  const [event] = eventsIn(textOf([card({ snoozedUntil: '2027-01-08' })]));
  expect([event.uid, event.summary, `${event.startDate}`, `${event.endDate}`]).toEqual([
    'one@spendby',
    'Cinema card expires — 18.50 left',
    '2027-01-27',
    '2027-01-28',
  ]);
  expect(alarmsOf(event)).toEqual([
    '2027-01-20T09:00:00 Cinema card expires in 7 days — 18.50 left.',
    '2027-01-26T09:00:00 Cinema card expires tomorrow — 18.50 left.',
  ]);
});

test('a changed card keeps its id and gets a higher sequence', () => {
  const [before] = eventsIn(textOf([card()]));
  const [after] = eventsIn(textOf([card({ expiresOn: '2027-05-01', updatedAt: NOW + 5000 })]));
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
});

test('only cards that can still be spent and have a date get an event', () => {
  const others = [
    { status: 'archived' },
    { status: 'empty' },
    { expiresOn: null },
    { expiresOn: '2027-01-06' },
  ];
  const events = eventsIn(textOf([...others, { id: 'today', expiresOn: '2027-01-07' }].map(card)));
  expect(events.map(({ uid }) => uid)).toEqual(['today@spendby']);
});

test('the file holds no secret, and with discreet wording no retailer or amount', () => {
  const unfolded = (text) => text.replaceAll('\r\n ', '');
  for (const secret of Object.values(SECRETS)) expect(unfolded(textOf([card()]))).not.toContain(secret);
  expect(unfolded(textOf([card()], { ...VOICE, discreet: true }))).not.toMatch(/Cinema|18\.50/);
});

test.each(['Tea, Cake; Co \\n', 'A\r\nEND:VEVENT\r\nBEGIN:VEVENT', '🎁書店é'.repeat(15)])(
  'the name %j stays text, on lines of at most 75 octets',
  (retailer) => {
    const text = Buffer.from(textOf([card({ retailer })])).toString();
    expect(eventsIn(text).map(({ summary }) => summary)).toEqual([
      `${retailer.replaceAll('\r\n', ' ')} card expires — 18.50 left`,
    ]);
    expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  },
);
