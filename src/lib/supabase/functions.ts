import { FunctionsHttpError } from '@supabase/supabase-js';
import { ServerError, type ServerTrouble } from '../serverError';
import { UserError } from '../userError';
import type { Server } from './client';
import { inTime, sendAuthenticatedRequest } from './request';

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
export async function callFunction(
  server: Server,
  userId: string,
  { name, deadlineMs, body, signal, refusals = {} }: Call,
): Promise<unknown> {
  async function invokeFunction(): Promise<{ data: unknown; ok: boolean; status: number }> {
    const { data, error, response } = await server.functions.invoke<unknown>(name, { body, signal });
    const isTransportError = error && !(error instanceof FunctionsHttpError);
    if (isTransportError || !response) throw new ServerError('unreachable');
    return { data, ok: response.ok, status: response.status };
  }
  const { data, ok, status } = await inTime(
    sendAuthenticatedRequest(server, userId, invokeFunction),
    deadlineMs,
  );
  if (ok) return data;
  const refusal = refusals[status];
  throw refusal ? new UserError(refusal) : new ServerError(TROUBLES[status] ?? 'failed');
}
