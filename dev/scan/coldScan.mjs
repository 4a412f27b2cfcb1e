// One scan in a new Deno process on Linux, as a hosted function's first would be. It prints what the limits count.
// With several images it shows the memory of a function that stays warm.
// DENO_NO_PACKAGE_JSON=1 deno run -A --no-config --node-modules-dir=none dev/scan/coldScan.mjs IMAGE
/* global Deno */
import { loadEngines } from '../../supabase/functions/scan-card/engines.ts';
import { extractFields } from '../../supabase/functions/scan-card/fields/extractFields.ts';
import { readPhoto } from '../../supabase/functions/scan-card/image/readPhoto.ts';
// For the cost of loading the Supabase SDK.
import '../../supabase/functions/_shared/endpoint.ts';

const engines = await loadEngines((name) =>
  Deno.readFile(new URL(`../../supabase/functions/scan-card/vendor/${name}`, import.meta.url)),
);

let peakBytes = 0;
function readLine(image, language) {
  const { heapTotal, external } = Deno.memoryUsage();
  peakBytes = Math.max(peakBytes, heapTotal + external);
  return engines.readLine(image, language);
}

for (const file of Deno.args) {
  const photo = await engines.decodeJpeg((await Deno.readFile(file)).buffer);
  extractFields(
    await readPhoto(photo, { ...engines, readLine }),
    { dateOrder: 'mdy', currency: 'USD' },
    new Date(),
  );
}

const nanoseconds = parseInt(Deno.readTextFileSync('/proc/thread-self/schedstat'));
console.log(
  `${(nanoseconds / 1e9).toFixed(2)} s of thread CPU, ${Math.round(peakBytes / 1e6)} MB: ${Deno.args[0]}`,
);
