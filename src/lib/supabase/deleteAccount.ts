import { FunctionsHttpError } from '@supabase/supabase-js';
import { ServerError } from '../serverError';
import type { Server } from './client';
import { inTime, requireSession } from './request';

const DEADLINE_MS = 60_000;
const GONE = 410;

/** Can be repeated after any failure, a lost reply included. */
export async function deleteAccountOnServer(server: Server, userId: string): Promise<void> {
  await requireSession(server, userId);
  const { error, response } = await inTime(server.functions.invoke('delete-account'), DEADLINE_MS);
  if (!error || response?.status === GONE) return;
  if (!(error instanceof FunctionsHttpError)) throw new ServerError('unreachable');
  throw new ServerError(response?.status === 401 ? 'signed-out' : 'failed');
}
