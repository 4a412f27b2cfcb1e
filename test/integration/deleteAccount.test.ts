import { verifyPassword } from '@/lib/supabase/auth';
import { connect } from '@/lib/supabase/client';
import { deleteAccountOnServer } from '@/lib/supabase/deleteAccount';
import { remoteRecords } from '@/lib/supabase/records';
import { Syncer } from '@/lib/sync/syncer';
import { chunk } from '@/lib/tasks';
import { sampleCard } from '../../dev/accounts/localWallet';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';

const local = testServer();
const operator = connect({ url: local.url, anonKey: local.serviceKey });
const NOTHING = { user: false, profiles: 0, records: 0, photos: 0 };
const EVERYTHING = { user: true, profiles: 1, records: 3, photos: 1 };
let bystander;

async function accountWithPhotos(count) {
  const account = await createAccount(local, [sampleCard()]);
  const bucket = account.server.storage.from('photos');
  const upload = (path) =>
    bucket.upload(path, new ArrayBuffer(40), { contentType: 'application/octet-stream' });
  const paths = Array.from({ length: count }, (_, i) => `${account.key.userId}/${i}`);
  for (const batch of chunk(paths, 10)) await Promise.all(batch.map(upload));
  return account;
}

async function remainsOf({ key: { userId } }) {
  const count = async (request) => (await request).data.length;
  return {
    user: (await operator.auth.admin.getUserById(userId)).data.user !== null,
    profiles: await count(operator.from('profiles').select().eq('id', userId)),
    records: await count(operator.from('vault_records').select().eq('user_id', userId)),
    photos: await count(operator.storage.from('photos').list(userId, { limit: 1000 })),
  };
}

beforeAll(async () => {
  bystander = await accountWithPhotos(1);
});
afterEach(async () => expect(await remainsOf(bystander)).toEqual(EVERYTHING));

test('a caller who is not signed in is refused', async () => {
  const { userId } = bystander.key;
  const { response } = await connect(local).functions.invoke('delete-account', { body: { userId } });
  expect(response.status).toBe(401);
  await expect(deleteAccountOnServer(connect(local), userId)).rejects.toMatchObject({
    trouble: 'signed-out',
  });
});

test('130 photos, the records and the user all go', async () => {
  const account = await accountWithPhotos(130);
  expect(await remainsOf(account)).toEqual({ ...EVERYTHING, photos: 130 });
  await deleteAccountOnServer(account.server, account.key.userId);
  expect(await remainsOf(account)).toEqual(NOTHING);
});

test('a deletion that stopped halfway is finished by asking again', async () => {
  const account = await accountWithPhotos(1);
  await operator.from('profiles').delete().eq('id', account.key.userId);
  expect(await remainsOf(account)).toEqual({ ...NOTHING, user: true, photos: 1 });
  await deleteAccountOnServer(account.server, account.key.userId);
  expect(await remainsOf(account)).toEqual(NOTHING);
});

test('a deletion whose reply was lost succeeds when asked again', async () => {
  const account = await accountWithPhotos(1);
  const network = jest.fn((...request) => fetch(...request));
  const server = connect(local, undefined, network);
  const { userId } = await verifyPassword(server, account.email, account.password);
  network.mockImplementationOnce((...request) =>
    fetch(...request).then(() => Promise.reject(new TypeError('Lost'))),
  );

  await expect(deleteAccountOnServer(server, userId)).rejects.toMatchObject({ trouble: 'unreachable' });
  expect(await remainsOf(account)).toEqual(NOTHING);
  await expect(deleteAccountOnServer(server, userId)).resolves.toBeUndefined();
});

test('the other phone reports that the account is gone, keeps its cards and uploads nothing', async () => {
  const account = await accountWithPhotos(0);
  const other = connect(local);
  await verifyPassword(other, account.email, account.password);
  const { wallet } = await account.phone();
  const syncer = new Syncer(wallet.vault, remoteRecords(other, account.key), () => {});
  await syncer.sync();

  await deleteAccountOnServer(account.server, account.key.userId);
  await syncer.sync();
  syncer.stop();
  expect(syncer.status).toMatchObject({ trouble: 'account-gone', repaired: 0 });
  expect(wallet.snapshot.cards).toMatchObject([{ retailer: 'Bookshop', balanceMinor: 5000 }]);
  expect(await remainsOf(account)).toEqual(NOTHING);
});
