import type { ServerSettings } from '@/lib/supabase/client';
import { run } from '../shell';

/** Runs the Expo CLI for exactly this server, whatever `.env` says. */
export function expo(
  args: string[],
  server: ServerSettings,
  { sandbox }: { sandbox: boolean },
): Promise<void> {
  return run(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    EXPO_PUBLIC_SUPABASE_URL: server.url,
    EXPO_PUBLIC_SUPABASE_ANON_KEY: server.anonKey,
    SPENDBY_SANDBOX: sandbox ? '1' : '0',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  });
}
