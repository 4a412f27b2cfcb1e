// Prints what the app's reader makes of a file, as JSON. Nothing is saved.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isCurrency } from '@/lib/cards/currencies';
import { regionOf, type Region } from '@/lib/cards/region';
import { checkFileSize } from '@/lib/transfer/files';
import { main } from '../shell';
import { importReport } from '../transfer/importReport';

const USAGE = 'Usage: npm run -s dev:import -- FILE [--locale en-US] [--currency USD]';

// Intl would take the system's own conventions for a language that it does not know.
function knownTag(locale: string): string {
  try {
    const [tag = ''] = Intl.DateTimeFormat.supportedLocalesOf(locale.replace('_', '-'));
    return new Intl.Locale(tag).maximize().toString();
  } catch {
    throw new Error(`${locale} is not a known language tag.\n${USAGE}`);
  }
}

function regionFor(locale: string, currency?: string): Region {
  if (currency && !isCurrency(currency))
    throw new Error(`${currency} is not an ISO 4217 currency code.\n${USAGE}`);
  const region = regionOf(knownTag(locale));
  return { ...region, currency: currency || region.currency };
}

main(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string', default: 'en-US' },
      currency: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the project's folder, and names the one that it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? '', ...positionals);
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Error(`There is no file at ${file}.`);

  const load = (): Uint8Array => {
    checkFileSize(stats.size);
    return readFileSync(file);
  };
  const region = regionFor(values.locale, values.currency?.toUpperCase());
  console.log(JSON.stringify(await importReport(load, region, process.env.SPENDBY_PASSPHRASE), null, 2));
});
