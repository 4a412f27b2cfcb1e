import { FunctionsHttpError } from '@supabase/supabase-js';
import type { Server } from '@/lib/supabase/client';
import type { ScanRefusal, ScanResult } from '../../supabase/functions/_shared/scanContract';

export type ScanReply = { status: number; body: ScanResult | ScanRefusal };

/** Sends any bytes and hints to scan-card, and gives back its answer as it is, a refusal too. */
export async function callScan(
  server: Server,
  bytes: Uint8Array,
  hints: Record<string, string> = {},
): Promise<ScanReply> {
  const { data, error } = await server.functions.invoke(`scan-card?${new URLSearchParams(hints)}`, {
    body: new Uint8Array(bytes).buffer,
  });
  if (error instanceof FunctionsHttpError)
    return { status: error.context.status, body: await error.context.json() };
  if (error) throw error;
  return { status: 200, body: data };
}
