import { sampleCard } from '../../dev/accounts/localWallet';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';

test('from 50, offline spends of 20 and 10 end at 20 on both phones', async () => {
  const id = crypto.randomUUID();
  const account = await createAccount(testServer(), [sampleCard({ id })]);
  const [a, b] = [await account.phone(), await account.phone()];
  await Promise.all([a.sync(), b.sync()]);

  await a.wallet.spend(id, 2000);
  await a.wallet.updateCard(id, { pin: '0042' });
  await b.wallet.spend(id, 1000);
  await b.wallet.updateCard(id, { notes: 'From Gran' });
  for (const phone of [a, b, a]) await phone.sync();

  for (const { wallet } of [a, b]) {
    expect(wallet.snapshot.cards).toMatchObject([{ balanceMinor: 2000, pin: '0042', notes: 'From Gran' }]);
    expect(wallet.vault.unsent()).toEqual([]);
  }
});
