// Prints the notifications that an iPhone in the zone of TZ would hold: npm run -s dev:plan -- FILE.
// docs/reminders.md describes the file.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { amountRule, currencyRule, offsetsRule } from '@/lib/cards/cardRules';
import { statusOf } from '@/lib/cards/card';
import { planReminders } from '@/lib/reminders/plan';
import { main } from '../shell';

const optionalDate = z.iso.date().nullable().default(null);

const fileShape = z.object({
  now: z.iso.datetime({ offset: true, local: true }).transform(Date.parse),
  primaryCurrency: currencyRule,
  cards: z.array(
    z.object({
      id: z.string(),
      retailer: z.string(),
      balanceMinor: amountRule.nullable().default(null),
      currency: currencyRule,
      expiresOn: optionalDate,
      reminderOffsets: offsetsRule,
      snoozedUntil: optionalDate,
      status: z.enum(['active', 'empty', 'archived']).default('active'),
    }),
  ),
});

main(async () => {
  const file = process.argv[2];
  if (!file) throw new Error('Usage: npm run -s dev:plan -- FILE');
  const text = await readFile(path.resolve(process.env.INIT_CWD ?? '', file), 'utf8');
  const { data, error } = fileShape.safeParse(JSON.parse(text));
  if (error) throw new Error(z.prettifyError(error));

  const cards = data.cards.map((card) => ({
    ...card,
    status: card.status === 'active' ? statusOf(false, card.balanceMinor) : card.status,
  }));
  const { notices } = planReminders({ ...data, cards, discreet: false, pausesUnusedApps: false });
  const plan = notices.map(({ fireAt, text, cardIds }) => ({ fireAt: new Date(fireAt), text, cardIds }));
  console.log(JSON.stringify(plan, null, 2));
});
