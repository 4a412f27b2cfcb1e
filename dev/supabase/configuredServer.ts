import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ServerSettings } from '@/lib/supabase/client';
import { ROOT } from '../shell';

/** The settings in the environment or `.env`. One that is missing is empty. */
export function configuredServer(): ServerSettings {
  const file = path.join(ROOT, '.env');
  if (existsSync(file)) process.loadEnvFile(file);
  return {
    url: process.env.EXPO_PUBLIC_SUPABASE_URL ?? '',
    anonKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY ?? '',
  };
}
