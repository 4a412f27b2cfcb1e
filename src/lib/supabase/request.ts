import { isAuthRetryableFetchError, type PostgrestSingleResponse } from '@supabase/supabase-js';
import type { z } from 'zod';
import { ServerError, type ServerTrouble } from '../serverError';
import { withDeadline } from '../tasks';
import type { Server } from './client';

const DEADLINE_MS = 15_000;
const FOREIGN_KEY_VIOLATION = '23503';

export function inTime<T>(work: PromiseLike<T>, ms: number = DEADLINE_MS): Promise<T> {
  return withDeadline(work, ms, () => new ServerError('slow'));
}

/** Without a session the SDK sends the anonymous key, and the reply would look like an empty account. */
export async function requireSession(server: Server, userId: string): Promise<void> {
  const { data, error } = await inTime(server.auth.getSession());
  if (isAuthRetryableFetchError(error)) throw new ServerError('unreachable');
  if (data.session?.user.id !== userId) throw new ServerError('signed-out');
}

function troubleOf({ status, error }: PostgrestSingleResponse<unknown>): ServerTrouble {
  if (status === 0) return 'unreachable';
  if (status === 401) return 'signed-out';
  return error?.code === FOREIGN_KEY_VIOLATION ? 'account-gone' : 'failed';
}

/** The data of a database reply, if it succeeded and has the expected shape. */
export function dataOf<T>(reply: PostgrestSingleResponse<unknown>, shape: z.ZodType<T>): T {
  if (reply.error) throw new ServerError(troubleOf(reply));
  const parsed = shape.safeParse(reply.data);
  if (!parsed.success) throw new ServerError('failed');
  return parsed.data;
}
