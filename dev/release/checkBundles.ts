import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_LOGIN } from '../accounts/demoWallet';
import { newLogin } from '../accounts/testAccount';

export const PLATFORMS = ['ios', 'android', 'web'];

const { password, passphrase } = newLogin();
const DEVELOPMENT_ONLY = [...Object.values(DEMO_LOGIN), password, passphrase, 'spendbySandbox'];

function holdsSecretKey(text: string): boolean {
  const claims = [...text.matchAll(/eyJ[\w-]+\.(eyJ[\w-]+)\./g)].map(([, payload = '']) =>
    Buffer.from(payload, 'base64url'),
  );
  return /sb_secret_[\w-]{20}/.test(text) || claims.some((claim) => claim.includes('service_role'));
}

function faultsInModules(sources: string[]): string[] {
  if (sources.length === 0) return ['has no bundle with a source map'];
  const faults = sources
    .filter((source) => /^\/?(dev|test)\/|^\/?(app|src)\/.*\.test\./.test(source))
    .map((source) => `holds ${source}`);
  return sources.some((source) => /^\/?src\/device\/billing\.ts$/.test(source))
    ? faults
    : [...faults, 'lacks the release Billing'];
}

function faultsInText(text: string): string[] {
  const faults = DEVELOPMENT_ONLY.filter((word) => text.includes(word)).map((word) => `holds "${word}"`);
  return holdsSecretKey(text) ? [...faults, 'holds a secret key'] : faults;
}

/** What must not ship but is in this export. Its source maps tell which modules went into each bundle. */
export function faultsInExport(folder: string): string[] {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const read = (file: string): string => readFileSync(path.join(folder, file), 'utf8');
  const modulesOf = (platform: string): string[] =>
    files
      .filter((file) => file.endsWith('.map') && file.split(path.sep).includes(platform))
      .flatMap((file) => (JSON.parse(read(file)) as { sources: string[] }).sources);
  return [
    ...PLATFORMS.flatMap((platform) =>
      faultsInModules(modulesOf(platform)).map((fault) => `${platform} ${fault}`),
    ),
    ...files
      .filter((file) => /\.(js|hbc|html|json)$/.test(file))
      .flatMap((file) => faultsInText(read(file)).map((fault) => `${file} ${fault}`)),
  ];
}
