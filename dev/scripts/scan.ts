// Sends each JPEG to the local scan-card function and prints one line of JSON for each: its ScanResult, or {error}.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { regionOf } from '@/lib/cards/region';
import { deleteAccountOnServer } from '@/lib/supabase/deleteAccount';
import { MAX_SCAN_BYTES } from '../../supabase/functions/_shared/scanContract';
import { TOO_MANY_BYTES } from '../../supabase/functions/scan-card/request';
import { createAccount } from '../accounts/testAccount';
import { callScan, type ScanReply } from '../scan/callScan';
import { main } from '../shell';
import { DEVELOPMENT_STACK, startServer, testServer } from '../supabase/localServer';

main(async () => {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { locale: { type: 'string', default: 'en-US' } },
  });
  if (files.length === 0) throw new Error('Usage: npm run -s dev:scan -- [--locale de-DE] IMAGE…');
  const { dateOrder, currency } = regionOf(values.locale);

  const local = process.env.SPENDBY_TEST_SERVER ? testServer() : startServer(DEVELOPMENT_STACK);
  let { server, key } = await createAccount(local);

  async function scan(photo: Uint8Array): Promise<ScanReply['body']> {
    // The function stops reading an oversized body, which makes the next request on that connection fail.
    if (photo.length > MAX_SCAN_BYTES) throw TOO_MANY_BYTES;
    const { status, body } = await callScan(server, photo, { dateOrder, currency });
    if (status !== 429) return body;
    // A long list needs more scans than one account gets in an hour.
    await deleteAccountOnServer(server, key.userId);
    ({ server, key } = await createAccount(local));
    return (await callScan(server, photo, { dateOrder, currency })).body;
  }

  for (const file of files) {
    const answer = await readFile(path.resolve(process.env.INIT_CWD ?? '', file))
      .then(scan)
      .catch((error: Error) => ({ error: error.message }));
    console.log(JSON.stringify(answer));
    if ('error' in answer) {
      console.error(`${file}: ${answer.error}`);
      process.exitCode = 1;
    }
  }
  await deleteAccountOnServer(server, key.userId);
});
