// Serves the app for the browser and for a development build. Arguments other than --demo go to `expo start`.
import { verifyPassword } from '@/lib/supabase/auth';
import { connect, type ServerSettings } from '@/lib/supabase/client';
import { DEMO_LOGIN, demoCards } from '../accounts/demoWallet';
import { createAccount } from '../accounts/testAccount';
import { main } from '../shell';
import { configuredServer } from '../supabase/configuredServer';
import {
  DEVELOPMENT_STACK,
  hasSupabaseCommand,
  startServer,
  type LocalServer,
} from '../supabase/localServer';
import { sentCodes } from '../supabase/mail';
import { expo } from '../web/expo';

const NO_SERVER = `Spendby needs a Supabase. Install the Supabase CLI so that \`supabase\` is on PATH, then run this again.
Or copy .env.example to .env and fill in your project's URL and publishable key.`;

async function printCodesAsTheyArrive(server: LocalServer): Promise<void> {
  let printed = (await sentCodes(server)).length;
  setInterval(async () => {
    const fresh = (await sentCodes(server).catch(() => [])).slice(printed);
    printed += fresh.length;
    fresh.forEach(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  }, 1000).unref();
}

async function prepareDemo(server: LocalServer): Promise<void> {
  const { email, password, passphrase } = DEMO_LOGIN;
  await verifyPassword(connect(server), email, password).catch(() =>
    createAccount(server, demoCards(), DEMO_LOGIN),
  );
  console.log(
    `\nChoose "Use a password instead":\n  E-mail      ${email}\n  Password    ${password}\n  Passphrase  ${passphrase}\n`,
  );
}

/** The demo login is public, so it is only ever made on the local server. */
async function chooseServer(demo: boolean): Promise<ServerSettings> {
  const configured = configuredServer();
  if (!demo && (configured.url || configured.anonKey)) return configured;
  if (!demo && !hasSupabaseCommand()) throw new Error(NO_SERVER);

  console.log('Starting the local Supabase…');
  const server = startServer(DEVELOPMENT_STACK);
  console.log(
    `It runs at ${server.url} until \`supabase stop\`. Sign-in codes appear here, and in ${Object.values(server.mail)[0]}`,
  );
  if (demo) await prepareDemo(server);
  await printCodesAsTheyArrive(server);
  return server;
}

main(async () => {
  const args = process.argv.slice(2);
  const server = await chooseServer(args.includes('--demo'));
  await expo(['start', ...args.filter((arg) => arg !== '--demo')], server, { sandbox: true });
});
