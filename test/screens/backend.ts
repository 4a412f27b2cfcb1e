// Stands in for src/lib/supabase under the phone presets, which have no network.
// The real calls are covered by the integration and browser tests.
import { ServerError } from '@/lib/serverError';
import { UserError } from '@/lib/userError';
import { MemoryServer } from '../fakes/memoryServer';

export const CODE = '482913';

export const backend = { userId: '', profile: null, table: new MemoryServer(), trouble: null };

export function resetBackend() {
  Object.assign(backend, {
    userId: crypto.randomUUID(),
    profile: null,
    table: new MemoryServer(),
    trouble: null,
  });
}

/** With `trouble` set, calls fail in that way, or with 'silent' never answer. */
const call =
  (answer) =>
  async (...args) => {
    if (backend.trouble === 'silent') await new Promise(() => {});
    if (backend.trouble) throw new ServerError(backend.trouble);
    return answer(...args);
  };

export const auth = {
  sendCode: call(() => {}),
  verifyCode: call((_, email, code) => {
    if (code !== CODE) throw new UserError('That code is wrong.');
    return { userId: backend.userId, email };
  }),
  hasPassword: call(() => false),
  endSessions: call(() => {}),
  keepSessionFresh: () => {},
};

export const profiles = {
  fetchProfile: call(() => backend.profile),
  createProfile: call((_, profile) => (backend.profile ??= profile) === profile),
};

export const records = {
  remoteRecords: () => ({
    pull: call((seq) => backend.table.pull(seq)),
    push: call((writes) => backend.table.push(writes)),
  }),
};
