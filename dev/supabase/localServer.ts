import { spawnSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ServerSettings } from '@/lib/supabase/client';
import { vendorScanFiles } from '../scan/vendor';
import { findOnPath, ROOT } from '../shell';

export type LocalServer = ServerSettings & {
  serviceKey: string;
  dbUrl: string;
  /** Where sign-in codes arrive: the official CLI has an inbox, a Docker-free one a log file. */
  mail: { inboxUrl: string } | { logFile: string };
};

/** The flags that make the `supabase` command address one stack. */
export type Stack = string[];

export const DEVELOPMENT_STACK: Stack = [];

const DEFAULT_PORT = 54321;
const TEST_PORT = Number(process.env.SPENDBY_TEST_PORT ?? 54421);

export function hasSupabaseCommand(): boolean {
  return findOnPath('supabase') !== undefined;
}

export function supabase(stack: Stack, ...args: string[]): string {
  if (!hasSupabaseCommand())
    throw new Error('This needs the Supabase CLI: put the `supabase` command on PATH.');
  const { status, stdout, stderr } = spawnSync('supabase', [...args, ...stack], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  if (status !== 0 && !args.includes('--help'))
    throw new Error(`supabase ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout || stderr;
}

/** A second stack with its own name, ports and data, so that tests leave the development one alone. */
export function testStack(): Stack {
  const workdir = path.join(ROOT, '.cache/test-server');
  const copy = path.join(workdir, 'supabase');
  rmSync(copy, { recursive: true, force: true });
  cpSync(path.join(ROOT, 'supabase'), copy, { recursive: true });
  const config = readFileSync(path.join(copy, 'config.toml'), 'utf8')
    .replace(/^project_id = .*/m, `project_id = "spendby-test-${TEST_PORT}"`)
    .replace(/(?<=port = )\d+/g, (port) => String(Number(port) - DEFAULT_PORT + TEST_PORT));
  writeFileSync(path.join(copy, 'config.toml'), config);
  // The official CLI reads its ports from the config; a Docker-free one takes a flag.
  const takesPort = supabase([], '--help').includes('--port');
  return ['--workdir', workdir, ...(takesPort ? ['--port', String(TEST_PORT)] : [])];
}

/** Starts the stack if it is not running, applies new migrations and keeps its data. */
export function startServer(stack: Stack): LocalServer {
  vendorScanFiles(stack[0] === '--workdir' ? stack[1] : ROOT);
  supabase(stack, 'start');
  supabase(stack, 'migration', 'up');
  const status = JSON.parse(supabase(stack, 'status', '-o', 'json')) as Record<string, string | undefined>;
  const reported = (...names: string[]): string => {
    const value = names.map((name) => status[name]).find(Boolean);
    if (!value) throw new Error(`supabase status did not report ${names.join(' or ')}.`);
    return value;
  };
  const logFile = /^Log\b.*: (\S+)$/m.exec(supabase(stack, 'status'))?.[1];
  return {
    url: reported('API_URL'),
    anonKey: reported('PUBLISHABLE_KEY', 'ANON_KEY'),
    serviceKey: reported('SECRET_KEY', 'SERVICE_ROLE_KEY'),
    dbUrl: reported('DB_URL'),
    mail: logFile ? { logFile } : { inboxUrl: reported('MAILPIT_URL', 'INBUCKET_URL') },
  };
}

/** The server that dev/scripts/withTestServer.ts started for this process. */
export function testServer(): LocalServer {
  const described = process.env.SPENDBY_TEST_SERVER;
  if (!described) throw new Error('Run this through its npm script, which starts the test server.');
  return JSON.parse(described) as LocalServer;
}
