import { readFileSync } from 'node:fs';
import { connect } from '@/lib/supabase/client';
import { unwrapVaultKey } from '@/lib/vault/keys';
import { newLogin } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import {
  button,
  createVault,
  expect,
  expectBalance,
  fillIn,
  inDays,
  signInWithCode,
  spend,
  stackedCard,
  test,
  unlock,
} from './fixtures';

const CARD = {
  Retailer: 'Canary Cove',
  'Card number': '7391026458117',
  PIN: 'pin-canary',
  Balance: '86421.37',
  'Expiry date': inDays(777),
  'Barcode value': 'BARCODE-CANARY-55',
  Notes: 'note-canary',
};

/** The text as it would look in a URL, in hex, or at any of the three offsets inside base64. */
function disguisesOf(text) {
  const inBase64 = ['', 'x', 'xx'].map((shift) =>
    Buffer.from(shift + text)
      .toString('base64')
      .slice(3, -4),
  );
  return [
    text,
    encodeURIComponent(text),
    Buffer.from(text).toString('hex'),
    ...inBase64.filter(({ length }) => length >= 8),
  ];
}

test('acceptance 10: nothing of a card reaches a request, a row, the storage or a log, yet a second browser finds it with its reminders', async ({
  phone,
}) => {
  const server = testServer();
  const { email, passphrase } = newLogin();
  const [first, second] = [await phone(), await phone()];
  const requests = [];
  for (const page of [first, second]) {
    page.on('request', (request) => requests.push([request.url(), request.headers(), request.postData()]));
    await page.goto('/');
  }

  await signInWithCode(first, email);
  await createVault(first, passphrase);
  await button(first, 'Add by hand').click();
  await fillIn(first, CARD);
  await button(first, 'Save card').click();
  await spend(first, '13579.11', 'spend-canary');
  await expectBalance(first, '$72,842.26');

  const { userId, profile } = await first.evaluate(() =>
    JSON.parse(localStorage.getItem('spendby.v1.account')),
  );
  const database = connect({ url: server.url, anonKey: server.serviceKey });
  const rowsOf = async (table, owner) => (await database.from(table).select().eq(owner, userId)).data;
  // The card, its two entries and the preferences.
  await expect.poll(() => rowsOf('vault_records', 'user_id')).toHaveLength(4);

  await signInWithCode(second, email);
  await unlock(second, passphrase);
  await expect(second.getByText('3 reminders set')).toBeVisible();
  await stackedCard(second, CARD.Retailer).click();
  await expect(second.getByText('spend-canary')).toBeVisible();

  const places = {
    requests,
    rows: [await rowsOf('vault_records', 'user_id'), await rowsOf('profiles', 'id')],
    storage: await Promise.all(
      [first, second].map((page) => page.context().storageState({ indexedDB: true })),
    ),
    log: server.mail.logFile ? readFileSync(server.mail.logFile, 'utf8') : '',
  };
  for (const name of ['requests', 'rows', 'storage'])
    expect(JSON.stringify(places[name])).toContain('ciphertext');

  const { secret } = await unwrapVaultKey(crypto, profile, passphrase);
  const canaries = [
    ...Object.values(CARD),
    ':8642137',
    '13579.11',
    ':1357911',
    'spend-canary',
    passphrase,
    secret,
  ];
  const leaks = Object.entries(places).flatMap(([name, content]) =>
    canaries
      .flatMap(disguisesOf)
      .flatMap((text) => (JSON.stringify(content).includes(text) ? `${text} in ${name}` : [])),
  );
  expect(leaks).toEqual([]);
});
