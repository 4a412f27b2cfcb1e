// Reads a gift card from a photo. The photo lives only in this request's memory: nothing of it is stored or logged.
import { reply, serveToUsers } from '../_shared/endpoint.ts';
import { createQueue } from '../_shared/queue.ts';
import { loadEngines, type Engines } from './engines.ts';
import { extractFields } from './fields/extractFields.ts';
import { readPhoto } from './image/readPhoto.ts';
import type { Reading } from './reading.ts';
import { hintsOf, photoOf, Refusal, UNREADABLE } from './request.ts';

// Loaded by the first scan, so that a refusal costs next to nothing.
let loading: Promise<Engines> | undefined;
// Scans run one at a time, so that the worker holds only one decoded photo and that photo's two models.
const enqueueScan = createQueue();

async function readJpeg(jpeg: ArrayBuffer): Promise<Reading> {
  loading ??= loadEngines((name) => Deno.readFile(new URL(`vendor/${name}`, import.meta.url)));
  const engines = await loading;
  const photo = await engines.decodeJpeg(jpeg).catch(() => Promise.reject(UNREADABLE));
  return readPhoto(photo, engines);
}

serveToUsers(async (request, { client }) => {
  try {
    const jpeg = await photoOf(request);
    const hints = hintsOf(request);
    const { data: allowed } = await client.rpc('take_scan').throwOnError();
    if (!allowed) throw new Refusal(429, 'That is a lot of scans. Try again in an hour.');

    const reading = await enqueueScan(() => readJpeg(jpeg));
    return reply(200, extractFields(reading, hints, new Date()));
  } catch (error) {
    if (error instanceof Refusal) return reply(error.status, { error: error.message });
    throw error;
  }
});
