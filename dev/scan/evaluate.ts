// Scores the scan function's code, in this process, on a folder of photos with a truth.json.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { regionOf } from '@/lib/cards/region';
import { loadEngines } from '../../supabase/functions/scan-card/engines';
import { extractFields } from '../../supabase/functions/scan-card/fields/extractFields';
import { readPhoto } from '../../supabase/functions/scan-card/image/readPhoto';
import { main } from '../shell';
import { outcomesOf, printScore, type Outcome, type Truth } from './score';
import { vendorFile } from './vendor';
import { readWholePhoto } from './wholePhoto';

main(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'whole-photo': { type: 'boolean' }, misses: { type: 'boolean' } },
  });
  const [folder] = positionals;
  if (!folder) throw new Error('Usage: evaluate.ts [--whole-photo] [--misses] FOLDER');
  const read = values['whole-photo'] ? readWholePhoto : readPhoto;
  const engines = await loadEngines(async (name) => vendorFile(name));

  const outcomes: Outcome[] = [];
  for (const truth of JSON.parse(readFileSync(path.join(folder, 'truth.json'), 'utf8')) as Truth[]) {
    const photo = await engines.decodeJpeg(
      new Uint8Array(readFileSync(path.join(folder, truth.file))).buffer,
    );
    outcomes.push(
      ...outcomesOf(
        truth,
        extractFields(await read(photo, engines), regionOf(truth.locale ?? 'en-US'), new Date()),
      ),
    );
  }
  if (values.misses)
    console.table(
      outcomes.filter(({ isRight }) => !isRight),
      ['file', 'field', 'expected', 'got', 'isHighlighted'],
    );
  printScore(outcomes);
});
