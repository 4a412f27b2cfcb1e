// Runs a command against a freshly reset test stack: withTestServer.ts [--web] COMMAND…, or --db for pgTAP.
// With --web, the command also gets a served test build of the app.
import path from 'node:path';
import { main, ROOT, run } from '../shell';
import { startServer, supabase, testStack } from '../supabase/localServer';
import { prepareChromium } from '../web/chromium';
import { expo } from '../web/expo';
import { serve } from '../web/serve';

const WEB_BUILD = path.join(ROOT, '.cache/test-web');
// Metro caps this at the core count. Its default on two cores is a single worker.
const METRO_WORKER_ARGS = ['--max-workers', '4'];

main(async () => {
  const args = process.argv.slice(2);
  const mode = args[0]?.startsWith('--') ? args.shift() : undefined;
  const stack = testStack();
  const server = startServer(stack);
  try {
    supabase(stack, 'db', 'reset');
    const env: Record<string, string> = { SPENDBY_TEST_SERVER: JSON.stringify(server) };
    if (mode === '--web') {
      await prepareChromium();
      await expo(['export', '--platform', 'web', '--output-dir', WEB_BUILD, ...METRO_WORKER_ARGS], server, {
        sandbox: true,
      });
      env.SPENDBY_TEST_APP = await serve(WEB_BUILD);
    }
    const [command = '', ...rest] = mode === '--db' ? ['supabase', 'test', 'db', ...stack] : args;
    await run(command, rest, env);
  } finally {
    supabase(stack, 'stop');
  }
});
