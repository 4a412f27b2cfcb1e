import { ServerError } from '../serverError';
import type { Server } from './client';
import { callFunction } from './functions';

/** Can be repeated after any failure, a lost reply included. */
export async function deleteAccountOnServer(server: Server, userId: string): Promise<void> {
  try {
    await callFunction(server, userId, { name: 'delete-account', deadlineMs: 60_000 });
  } catch (error) {
    if (!(error instanceof ServerError && error.trouble === 'account-gone')) throw error;
  }
}
