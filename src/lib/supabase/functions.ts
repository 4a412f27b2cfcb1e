import { FunctionsHttpError } from '@supabase/supabase-js';
import { ServerError, type ServerTrouble } from '../serverError';
import { UserError } from '../userError';
import type { Server } from './client';
import { inTime, requireSession } from './request';

type Call = {
  name: string;
  deadlineMs: number;
  body?: ArrayBuffer;
  signal?: AbortSignal;
  /** What to tell the user for each status with which this function refuses. */
  refusals?: Record<number, string>;
};

const TROUBLES: Record<number, ServerTrouble> = { 401: 'signed-out', 410: 'account-gone' };

/** Calls an Edge Function as this user. Unlike the SDK's own timeout, the deadline covers the wait for a token. */
export function callFunction(
  server: Server,
  userId: string,
  { name, deadlineMs, body, signal, refusals = {} }: Call,
): Promise<unknown> {
  async function call(): Promise<unknown> {
    await requireSession(server, userId);
    const { data, error, response } = await server.functions.invoke<unknown>(name, { body, signal });
    if (!error) return data;
    if (!(error instanceof FunctionsHttpError) || !response) throw new ServerError('unreachable');
    const refusal = refusals[response.status];
    throw refusal ? new UserError(refusal) : new ServerError(TROUBLES[response.status] ?? 'failed');
  }
  return inTime(call(), deadlineMs);
}
