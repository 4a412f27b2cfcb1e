// Exports the release bundles for iOS, Android and the web into dist/, and checks what went into them.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { readServerSettings } from '@/lib/supabase/settings';
import { faultsInExport } from '../release/checkBundles';
import { main, ROOT } from '../shell';
import { configuredServer } from '../supabase/configuredServer';
import { expo } from '../web/expo';

const DIST = path.join(ROOT, 'dist');

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

main(async () => {
  const server = configuredServer();
  await expo(['export', '--platform', 'all', '--source-maps', '--output-dir', DIST, ...BYTECODE], server, {
    sandbox: false,
  });

  const faults = faultsInExport(DIST);
  if (faults.length > 0) {
    rmSync(DIST, { recursive: true });
    throw new Error(`This build must not ship, and has been deleted:\n${faults.join('\n')}`);
  }
  console.log('dist/ holds nothing from dev/ or test/, no test login and no secret key.');
  console.log(
    readServerSettings(server.url, server.anonKey)
      ? `It talks to ${server.url}.`
      : 'It has no server, so it opens on the screen that says what to set. See .env.example.',
  );
});
