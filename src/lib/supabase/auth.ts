import {
  isAuthRetryableFetchError,
  isAuthSessionMissingError,
  type AuthError,
  type User,
} from '@supabase/supabase-js';
import { ServerError } from '../serverError';
import { UserError } from '../userError';
import type { Server } from './client';
import { inTime } from './request';

export type Identity = { userId: string; email: string };

// Auth's answer when a code is asked for an unknown address and no account may be made for it.
const NO_SUCH_USER = 'otp_disabled';
const TOO_MANY = 'Too many tries. Wait a minute, then try again.';

const REFUSALS: Record<string, string> = {
  otp_expired: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_credentials: 'That e-mail address and password do not match. You can sign in with a code instead.',
  email_address_invalid: 'No code can be sent to that address. Check it for typos.',
  over_email_send_rate_limit: TOO_MANY,
  over_request_rate_limit: TOO_MANY,
  signup_disabled: 'This server takes no new accounts.',
  same_password: 'That is your password already.',
  weak_password: 'That password is too easy to guess. Choose a longer one.',
  reauthentication_needed: 'Sign in again with a code, then set your password.',
};

function explained(error: AuthError): UserError {
  if (isAuthRetryableFetchError(error)) return new ServerError('unreachable');
  if (isAuthSessionMissingError(error)) return new ServerError('signed-out');
  if (error.code === NO_SUCH_USER) return new ServerError('account-gone');
  const refusal = REFUSALS[error.code ?? ''];
  return refusal ? new UserError(refusal) : new ServerError('failed');
}

async function answerTo<T extends { error: AuthError | null }>(request: Promise<T>): Promise<T> {
  const reply = await inTime(request);
  if (reply.error) throw explained(reply.error);
  return reply;
}

function identityOf({ data: { user } }: { data: { user: User | null } }): Identity {
  if (!user?.email) throw new ServerError('failed');
  return { userId: user.id, email: user.email };
}

export async function sendCode(server: Server, email: string, shouldCreateUser = true): Promise<void> {
  await answerTo(server.auth.signInWithOtp({ email, options: { shouldCreateUser } }));
}

export async function verifyCode(server: Server, email: string, token: string): Promise<Identity> {
  return identityOf(await answerTo(server.auth.verifyOtp({ email, token, type: 'email' })));
}

export async function verifyPassword(server: Server, email: string, password: string): Promise<Identity> {
  return identityOf(await answerTo(server.auth.signInWithPassword({ email, password })));
}

export async function setPassword(server: Server, password: string): Promise<void> {
  // Auth does not report whether an account has a password, so the account notes it for Settings.
  await answerTo(server.auth.updateUser({ password, data: { has_password: true } }));
}

export async function hasPassword(server: Server): Promise<boolean> {
  const { data } = await answerTo(server.auth.getSession());
  return data.session?.user.user_metadata.has_password === true;
}

/** The SDK's default scope would sign out the whole family, so one is always given. */
export async function endSessions(server: Server, scope: 'local' | 'others'): Promise<void> {
  await answerTo(server.auth.signOut({ scope }));
}

export function keepSessionFresh(server: Server, wanted: boolean): void {
  void (wanted ? server.auth.startAutoRefresh() : server.auth.stopAutoRefresh());
}
