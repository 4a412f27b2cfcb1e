import { cryptoSource } from '@/device/crypto';
import { opensWith, passwordCheckFor } from '@/lib/account/account';
import { codeRule, emailRule, passwordRule } from '@/lib/account/credentialRules';
import { checked } from '@/lib/cards/cardRules';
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
import { dropSession, server } from './services';
import { currentAccount, rememberAccount, useSessionStore } from './sessionStore';
import { stopSync, syncNow } from './syncStore';

/** Returns the address as the code was sent to it. */
export async function requestCode(typedEmail: string): Promise<string> {
  const email = checked(emailRule, typedEmail);
  await sendCode(server(), email);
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
  await refusePassphraseAsPassword(password);
  await setPassword(server(), password);
  await notePassword(password);
}

export function accountHasPassword(): Promise<boolean> {
  return hasPassword(server());
}

/** Only a successful reply can say that there is no vault; a failed one rejects and changes nothing. */
export async function findVault(): Promise<void> {
  const profile = await fetchProfile(server(), currentAccount().userId);
  await rememberAccount({ ...currentAccount(), profile });
  useSessionStore.setState({ phase: profile ? 'sealed' : 'no-vault' });
}

async function refusePassphraseAsPassword(password: string): Promise<void> {
  if (await opensWith(cryptoSource, useSessionStore.getState().account?.profile, password)) {
    throw new UserError(
      'That is your vault passphrase. A password is sent to the server, so it has to be different.',
    );
  }
}

async function notePassword(password: string): Promise<void> {
  const passwordCheck = await passwordCheckFor(cryptoSource, currentAccount().userId, password);
  await rememberAccount({ ...currentAccount(), passwordCheck });
}

async function admit(identity: Identity, password?: string): Promise<void> {
  const { account } = useSessionStore.getState();
  if (account && account.userId !== identity.userId) {
    // Signing in again keeps the address, so another id means that the account was deleted and has just been made anew.
    stopSync('account-gone');
    return dropSession();
  }
  if (!account) await rememberAccount({ ...identity, profile: null, passwordCheck: null });
  if (password) await notePassword(password);
  if (account) void syncNow();
  else await findVault().catch(() => useSessionStore.setState({ phase: 'vault-unknown' }));
}
