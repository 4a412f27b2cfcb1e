import { z } from 'zod';
import type { ServerSettings } from './client';

const settingsRules = z.object({ url: z.url({ protocol: /^https?$/ }), anonKey: z.string().trim().min(1) });

/** Null unless both settings are there and usable. */
export function readServerSettings(
  url: string | undefined,
  anonKey: string | undefined,
): ServerSettings | null {
  return settingsRules.safeParse({ url, anonKey }).data ?? null;
}
