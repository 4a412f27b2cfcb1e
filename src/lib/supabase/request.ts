import {
  isAuthRetryableFetchError,
  type AuthError,
  type PostgrestSingleResponse,
  type Session,
} from '@supabase/supabase-js';
import type { z } from 'zod';
import { ServerError, type ServerTrouble } from '../serverError';
import { withDeadline } from '../tasks';
import type { Server } from './client';

const DEADLINE_MS = 15_000;
const FOREIGN_KEY_VIOLATION = '23503';
const HTTP_UNAUTHORIZED = 401;

type SessionResponse = { data: { session: Session | null }; error: AuthError | null };

export function inTime<T>(work: PromiseLike<T>, ms: number = DEADLINE_MS): Promise<T> {
  return withDeadline(work, ms, () => new ServerError('slow'));
}

function assertSessionUser({ data, error }: SessionResponse, userId: string): void {
  if (isAuthRetryableFetchError(error)) throw new ServerError('unreachable');
  if (data.session?.user.id !== userId) throw new ServerError('signed-out');
}

/** Without a session the SDK sends the anonymous key, and the reply would look like an empty account. */
export async function requireSession(server: Server, userId: string): Promise<void> {
  assertSessionUser(await inTime(server.auth.getSession()), userId);
}

/**
 * Calls `sendRequest` in the session of `userId`. On HTTP 401, refreshes the access token and retries once: the SDK
 * compares the token's expiry with the device clock, so a device whose clock is behind sends expired tokens.
 */
export async function sendAuthenticatedRequest<T extends { status: number }>(
  server: Server,
  userId: string,
  sendRequest: () => Promise<T>,
): Promise<T> {
  await requireSession(server, userId);
  const response = await sendRequest();
  if (response.status !== HTTP_UNAUTHORIZED) return response;
  assertSessionUser(await inTime(server.auth.refreshSession()), userId);
  return sendRequest();
}

function troubleOf({ status, error }: PostgrestSingleResponse<unknown>): ServerTrouble {
  if (status === 0) return 'unreachable';
  if (status === HTTP_UNAUTHORIZED) return 'signed-out';
  return error?.code === FOREIGN_KEY_VIOLATION ? 'account-gone' : 'failed';
}

/** The data of a database reply, if it succeeded and has the expected shape. */
export function dataOf<T>(reply: PostgrestSingleResponse<unknown>, shape: z.ZodType<T>): T {
  if (reply.error) throw new ServerError(troubleOf(reply));
  const parsed = shape.safeParse(reply.data);
  if (!parsed.success) throw new ServerError('failed');
  return parsed.data;
}
