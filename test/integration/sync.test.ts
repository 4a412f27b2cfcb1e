import { verifyPassword } from '@/lib/supabase/auth';
import { connect } from '@/lib/supabase/client';
import { remoteRecords } from '@/lib/supabase/records';
import { syncOnce } from '@/lib/sync/syncRound';
import { sampleCard } from '../../dev/accounts/localWallet';
import { createAccount } from '../../dev/accounts/testAccount';
import { benchCards } from '../../dev/bench/wallets';
import { testServer } from '../../dev/supabase/localServer';

test('over 2,500 records arrive whole on a new phone, with progress', async () => {
  const account = await createAccount(testServer());
  const [first, second] = [await account.phone(), await account.phone()];
  await first.wallet.addCards(benchCards(228, 1));
  await first.sync();

  const onDownload = jest.fn();
  expect(await second.sync({ onDownload })).toEqual({ unreadableIds: [] });
  expect(second.wallet.vault.allSlots()).toHaveLength(2509);
  expect(second.wallet.snapshot).toEqual(first.wallet.snapshot);
  expect(onDownload).toHaveBeenCalledWith(2000, 2509);
});

test('phones that push and pull at the same moment miss none of the spends', async () => {
  const id = crypto.randomUUID();
  const account = await createAccount(testServer(), [sampleCard({ id })]);
  const phones = await Promise.all([1, 2, 3].map(() => account.phone()));
  await Promise.all(
    phones.map(async ({ wallet, sync }) => {
      for (let i = 0; i < 10; i++) {
        await sync();
        await wallet.spend(id, 100);
      }
    }),
  );
  for (const phone of [...phones, ...phones]) await phone.sync();
  expect(phones.map(({ wallet }) => wallet.snapshot.cards[0].balanceMinor)).toEqual([2000, 2000, 2000]);
});

describe('a phone that is up to date', () => {
  const network = jest.fn((...request) => fetch(...request));
  let wallet, sync;

  beforeAll(async () => {
    const account = await createAccount(testServer(), benchCards(5, 1));
    const server = connect(testServer(), undefined, network);
    await verifyPassword(server, account.email, account.password);
    ({ wallet } = await account.phone());
    sync = () => syncOnce(wallet.vault, remoteRecords(server, account.key));
  });
  beforeEach(async () => {
    await sync();
    network.mockClear();
  });

  test('syncs with one request', async () => {
    await sync();
    expect(network).toHaveBeenCalledTimes(1);
  });

  test('sends one record for a spend, and is then idle again', async () => {
    await wallet.spend(wallet.snapshot.cards[0].id, 1);
    await sync();
    await sync();
    expect(network.mock.calls.map(([, { method }]) => method)).toEqual(['GET', 'POST', 'GET']);
    expect(JSON.parse(network.mock.calls[1][1].body).writes).toHaveLength(1);
  });

  test('refreshes an access token that the server rejects as expired', async () => {
    network.mockResolvedValueOnce(Response.json({ message: 'JWT expired' }, { status: 401 }));
    await sync();
    const requestPaths = network.mock.calls.map(([url]) => new URL(url).pathname);
    expect(requestPaths).toEqual(['/rest/v1/vault_records', '/auth/v1/token', '/rest/v1/vault_records']);
  });

  test('reports "signed-out" and changes nothing if the refreshed token is also rejected', async () => {
    const previousSnapshot = wallet.snapshot;
    const rejectToken = async () => Response.json({ message: 'JWT expired' }, { status: 401 });
    network
      .mockImplementationOnce(rejectToken)
      .mockImplementationOnce(fetch)
      .mockImplementationOnce(rejectToken);
    await expect(sync()).rejects.toMatchObject({ trouble: 'signed-out' });
    expect(wallet.snapshot).toBe(previousSnapshot);
    expect(wallet.vault.unsent()).toEqual([]);
  });

  test.each([
    ['no connection', 'unreachable', () => Promise.reject(new TypeError('Network request failed'))],
    ["a hotel's sign-in page", 'failed', async () => new Response('<html>Welcome</html>')],
    ['an empty body', 'failed', async () => new Response('')],
    ['an empty list with no count', 'failed', async () => Response.json([])],
    ['JSON of another shape', 'failed', async () => Response.json({ rows: 3 })],
    ['an outage', 'failed', async () => new Response('', { status: 503 })],
  ])('takes %s for "%s" and changes nothing', async (_, trouble, answer) => {
    const before = wallet.snapshot;
    network.mockImplementationOnce(answer);
    await expect(sync()).rejects.toMatchObject({ trouble });
    expect(wallet.snapshot).toBe(before);
    expect(wallet.vault.unsent()).toEqual([]);
  });
});
