// Prints the notifications that an iPhone in the zone of TZ would hold: npm run -s dev:plan -- FILE.
// docs/reminders.md describes the file.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { amountRule, offsetsRule } from '@/lib/cards/cardRules';
import { statusOf } from '@/lib/cards/card';
import { isCurrency } from '@/lib/cards/currencies';
import { planReminders } from '@/lib/reminders/plan';
import { main } from '../shell';

const optionalDate = z.iso.date().nullable().default(null);
const currency = z.string().toUpperCase().refine(isCurrency, 'Not an ISO 4217 currency code');

const cardShape = z.object({
  id: z.string().min(1),
  retailer: z.string().trim().min(1),
  balanceMinor: amountRule.nullable().default(null),
  currency,
  expiresOn: optionalDate,
  reminderOffsets: offsetsRule,
  snoozedUntil: optionalDate,
  status: z.enum(['active', 'empty', 'archived']).default('active'),
  deleted: z.boolean().default(false),
});

const fileShape = z.object({
  now: z
    .union(
      [z.iso.datetime({ offset: true, local: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'Not an ISO date and time',
    )
    .transform(Date.parse),
  primaryCurrency: currency,
  cards: z
    .array(cardShape)
    .refine(
      (cards) => new Set(cards.map(({ id }) => id)).size === cards.length,
      'Two cards have the same id',
    ),
});

function parsed(file: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    throw new Error(`${file} is not JSON. ${String(error)}`);
  }
}

main(async () => {
  const file = process.argv[2];
  if (!file) throw new Error('Usage: npm run -s dev:plan -- FILE');
  // Node takes a misspelt zone for UTC.
  const zone = process.env.TZ ?? '';
  if (/^\w+\//.test(zone) && !Intl.DateTimeFormat().resolvedOptions().timeZone)
    throw new Error(`TZ=${zone} is not the name of a zone, such as Europe/Berlin.`);
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', file));
  const { data, error } = fileShape.safeParse(parsed(file, bytes));
  if (error) throw new Error(z.prettifyError(error));

  const cards = data.cards
    .filter(({ deleted }) => !deleted)
    .map((card) => ({
      ...card,
      status: card.status === 'active' ? statusOf(false, card.balanceMinor) : card.status,
    }));
  const { notices } = planReminders({ ...data, cards, discreet: false, pausesUnusedApps: false });
  const plan = notices.map(({ fireAt, text, cardIds }) => ({ fireAt: new Date(fireAt), text, cardIds }));
  console.log(JSON.stringify(plan, null, 2));
});
