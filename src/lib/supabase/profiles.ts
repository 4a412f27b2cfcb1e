import { z } from 'zod';
import { UserError } from '../userError';
import { FORMAT } from '../vault/format';
import type { KeyProfile } from '../vault/keys';
import type { Server } from './client';
import { dataOf, inTime, sendAuthenticatedRequest } from './request';

const UNIQUE_VIOLATION = '23505';

const profileShape = z.object({
  format: z.int(),
  key_id: z.uuid(),
  key_salt: z.base64(),
  key_check: z.base64(),
  wrapped_key: z.base64(),
  key_proof: z.base64().catch(''),
});

function wrappingOf({ keySalt, keyCheck, wrappedKey, keyProof }: KeyProfile): Record<string, string> {
  return { key_salt: keySalt, key_check: keyCheck, wrapped_key: wrappedKey, key_proof: keyProof };
}

/** Null when the signed-in user has no vault yet. */
export async function fetchProfile(server: Server, userId: string): Promise<KeyProfile | null> {
  const reply = await sendAuthenticatedRequest(server, userId, () => {
    const query = server
      .from('profiles')
      .select('format,key_id,key_salt,key_check,wrapped_key,key_proof')
      .eq('id', userId);
    return inTime(query.retry(false));
  });
  const [row] = dataOf(reply, z.array(profileShape));
  if (!row) return null;
  if (row.format !== FORMAT)
    throw new UserError('This wallet needs a newer Spendby. Update the app to open it.');
  return {
    userId,
    keyId: row.key_id,
    keySalt: row.key_salt,
    keyCheck: row.key_check,
    wrappedKey: row.wrapped_key,
    keyProof: row.key_proof,
  };
}

/** False when the account already has a vault, as when another phone was quicker. That one is never replaced. */
export async function createProfile(server: Server, profile: KeyProfile): Promise<boolean> {
  const row = { id: profile.userId, format: FORMAT, key_id: profile.keyId, ...wrappingOf(profile) };
  const reply = await sendAuthenticatedRequest(server, profile.userId, () =>
    inTime(server.from('profiles').insert(row)),
  );
  if (reply.error?.code === UNIQUE_VIOLATION) return false;
  dataOf(reply, z.unknown());
  return true;
}

/** False when the stored profile is no longer `current`: another phone has changed the passphrase. */
export async function replaceProfile(
  server: Server,
  current: KeyProfile,
  next: KeyProfile,
): Promise<boolean> {
  const reply = await sendAuthenticatedRequest(server, current.userId, () => {
    const update = server
      .from('profiles')
      .update(wrappingOf(next))
      .eq('id', current.userId)
      .eq('key_salt', current.keySalt);
    return inTime(update.select('id'));
  });
  return dataOf(reply, z.array(z.unknown())).length === 1;
}
