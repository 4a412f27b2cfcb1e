import { cryptoSource } from '@/device/crypto';
import { opensWith, passwordCheckFor } from '@/lib/account/account';
import { codeRule, emailRule, passwordRule } from '@/lib/account/credentialRules';
import { checked } from '@/lib/cards/cardRules';
import { ServerError } from '@/lib/serverError';
import {
  hasPassword,
  sendCode,
  setPassword,
  verifyCode,
  verifyPassword,
  type Identity,
} from '@/lib/supabase/auth';
import { fetchProfile } from '@/lib/supabase/profiles';
import { UserError } from '@/lib/userError';
import { refreshProfile } from './profile';
import { dropSession, keptAccount, server } from './services';
import { changeAccount, currentAccount, useSessionStore } from './sessionStore';
import { stopSync, syncNow } from './syncStore';

const isSigningInAgain = (): boolean => useSessionStore.getState().phase === 'open';

/** Returns the address as the code was sent to it. */
export async function requestCode(typedEmail: string): Promise<string> {
  const email = checked(emailRule, typedEmail);
  // Signing in again must not bring back an account that another phone has deleted.
  await sendCode(server(), email, !isSigningInAgain()).catch((error: unknown) => {
    if (error instanceof ServerError && error.trouble === 'account-gone') stopSync(error.trouble);
    throw error;
  });
  return email;
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await admit(await verifyCode(server(), email, checked(codeRule, code)));
}

export async function signInWithPassword(typedEmail: string, password: string): Promise<void> {
  const email = checked(emailRule, typedEmail);
  if (!password) throw new UserError('Enter your password.');
  await refusePassphraseAsPassword(password);
  await admit(await verifyPassword(server(), email, password), password);
}

export async function choosePassword(typed: string): Promise<void> {
  const password = checked(passwordRule, typed);
  const { userId } = currentAccount();
  await refreshProfile();
  await refusePassphraseAsPassword(password);
  await setPassword(server(), password);
  await notePassword(userId, password);
}

export function accountHasPassword(): Promise<boolean> {
  return hasPassword(server());
}

/** Only a successful reply can say that there is no vault; a failed one rejects and changes nothing. */
export async function findVault(): Promise<void> {
  const { userId } = currentAccount();
  const profile = await fetchProfile(server(), userId);
  await changeAccount(userId, { profile });
  useSessionStore.setState({ phase: profile ? 'sealed' : 'no-vault' });
}

async function refusePassphraseAsPassword(password: string): Promise<void> {
  if (await opensWith(cryptoSource, useSessionStore.getState().account?.profile, password)) {
    throw new UserError(
      'That is your vault passphrase. A password is sent to the server, so it has to be different.',
    );
  }
}

async function notePassword(userId: string, password: string): Promise<void> {
  await changeAccount(userId, { passwordCheck: await passwordCheckFor(cryptoSource, userId, password) });
}

async function admit(identity: Identity, password?: string): Promise<void> {
  if (isSigningInAgain()) return readmit(identity, password);
  const account = { ...identity, profile: null, passwordCheck: null };
  await keptAccount.save(account);
  useSessionStore.setState({ account });
  if (password) await notePassword(identity.userId, password);
  await findVault().catch(() => useSessionStore.setState({ phase: 'vault-unknown' }));
}

async function readmit({ userId }: Identity, password?: string): Promise<void> {
  if (userId !== currentAccount().userId) {
    // Signing in again keeps the address, so another id means that the account was deleted and has been made anew.
    stopSync('account-gone');
    return dropSession();
  }
  void syncNow();
  refreshProfile().catch(() => undefined);
  if (password) await notePassword(userId, password);
}
