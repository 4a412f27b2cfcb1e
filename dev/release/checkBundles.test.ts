import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_LOGIN } from '../accounts/demoWallet';
import { faultsInExport, PLATFORMS } from './checkBundles';

const CLEAN = ['/src/device/billing.ts', '/node_modules/some/dev/file.js'];
const jwt = (role) =>
  [{ alg: 'HS256' }, { role }, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');

function faultsOf({ code = '', sources = CLEAN, platforms = PLATFORMS }) {
  const folder = mkdtempSync(path.join(tmpdir(), 'spendby-export-'));
  for (const platform of platforms) {
    mkdirSync(path.join(folder, platform));
    writeFileSync(path.join(folder, platform, 'entry.js'), code);
    writeFileSync(path.join(folder, platform, 'entry.js.map'), JSON.stringify({ sources }));
  }
  const faults = faultsInExport(folder);
  rmSync(folder, { recursive: true });
  return faults.join('\n');
}

test('an export with the publishable key passes', () => {
  expect(faultsOf({ code: `"${jwt('anon')}" "sb_publishable_${'a'.repeat(30)}"` })).toBe('');
});

test.each([
  [{ sources: [...CLEAN, '/dev/sandbox/billing.ts'] }, 'holds /dev/sandbox/billing.ts'],
  [{ sources: [...CLEAN, '/test/fakes/notifier.ts'] }, 'holds /test/fakes/notifier.ts'],
  [{ sources: CLEAN.slice(1) }, 'lacks the release Billing'],
  [{ code: DEMO_LOGIN.passphrase }, DEMO_LOGIN.passphrase],
  [{ code: jwt('service_role') }, 'holds a secret key'],
  [{ code: `sb_secret_${'a'.repeat(30)}` }, 'holds a secret key'],
  [{ platforms: ['ios', 'web'] }, 'android has no bundle'],
])('%j is refused', (contents, fault) => {
  expect(faultsOf(contents)).toContain(fault);
});
