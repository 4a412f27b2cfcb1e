import { addDays, localDateOf, type CalendarDate } from '../cards/calendarDate';
import type { Card } from '../cards/card';
import { bySoonestExpiry, REMINDER_HOUR, remindersOf, type RemindedCard } from '../reminders/mornings';
import { amountLeft, cardName, noticeText, type Voice } from '../reminders/wording';
import type { OutgoingFile } from './files';

type CalendarCard = RemindedCard & Pick<Card, 'createdAt' | 'updatedAt'>;
type DatedCard = CalendarCard & { expiresOn: CalendarDate };

// RFC 5545 allows 75 octets on a line, of which a continuation spends one on its leading space.
const LINE_OCTETS = 74;

/** The cards that get an event: those that can still be spent and have a date. */
export function calendarCards(cards: readonly CalendarCard[], today: CalendarDate): DatedCard[] {
  return cards.filter(
    (card): card is DatedCard => card.status === 'active' && (card.expiresOn ?? '') >= today,
  );
}

function escaped(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/[\u0000-\u001f\u007f]/g, ' ');
}

function foldedLine(line: string): string {
  let [folded, octets] = ['', 0];
  for (const character of line) {
    const size = character <= '\u007f' ? 1 : new TextEncoder().encode(character).length;
    if (octets + size > LINE_OCTETS) [folded, octets] = [`${folded}\r\n `, 0];
    folded += character;
    octets += size;
  }
  return `${folded}\r\n`;
}

function compact(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

function alarmLines(card: DatedCard, voice: Voice): string[] {
  return remindersOf(card).flatMap(({ day, offset }) => {
    if (offset === 'snooze') return [];
    return [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${escaped(noticeText([card], day, voice))}`,
      // An all-day event starts at midnight wherever the calendar is.
      `TRIGGER:-P${offset - 1}DT${24 - REMINDER_HOUR}H`,
      'END:VALARM',
    ];
  });
}

function eventLines(card: DatedCard, stamp: string, voice: Voice): string[] {
  return [
    'BEGIN:VEVENT',
    `UID:${card.id}@spendby`,
    `DTSTAMP:${stamp}`,
    // Rises with each change to the card, so that a newer file replaces the event.
    `SEQUENCE:${Math.max(0, Math.floor((card.updatedAt - card.createdAt) / 1000))}`,
    `DTSTART;VALUE=DATE:${compact(card.expiresOn)}`,
    `DTEND;VALUE=DATE:${compact(addDays(card.expiresOn, 1))}`,
    `SUMMARY:${escaped(`${cardName(card, voice)} expires${amountLeft(card, voice)}`)}`,
    'DESCRIPTION:Open Spendby for the barcode and the current balance.',
    'TRANSP:TRANSPARENT',
    ...alarmLines(card, voice),
    'END:VEVENT',
  ];
}

/** An all-day event on each card's last day, with an alarm for each of its offsets. */
export function calendarFile(cards: readonly CalendarCard[], now: number, voice: Voice): OutgoingFile {
  const stamp = compact(new Date(now).toISOString());
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Spendby//Gift card expiry//EN',
    ...calendarCards(cards, localDateOf(now))
      .sort(bySoonestExpiry)
      .flatMap((card) => eventLines(card, stamp, voice)),
    'END:VCALENDAR',
  ];
  return { name: 'spendby-reminders.ics', mimeType: 'text/calendar', text: lines.map(foldedLine).join('') };
}
