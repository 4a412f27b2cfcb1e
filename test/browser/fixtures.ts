import { test as base, expect } from '@playwright/test';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import { askForCode, button, field, fillIn, newPhone, signIn } from '../../dev/web/drive';

export { expect };
export * from '../../dev/web/drive';
export * from '../../dev/web/surroundings';
export { inDays, sampleCard } from '../../dev/accounts/localWallet';

// The browser and the Auth SDK report each refused or unreachable request, which several tests cause on purpose.
const NOT_OURS = /^(Failed to load resource|TypeError: Failed to fetch)/;

export const test = base.extend({
  /** Opens another phone-sized browser. The test fails if the app writes to any of their consoles. */
  phone: async ({ browser }, provide) => {
    const pages = [];
    const logged = [];
    await provide(async (options) => {
      const page = await newPhone(browser, options);
      page.on(
        'console',
        (message) =>
          NOT_OURS.test(message.text()) || message.type() === 'verbose' || logged.push(message.text()),
      );
      page.on('pageerror', (error) => logged.push(error.stack));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(logged).toEqual([]);
  },

  /** A new account with these cards, signed in and unlocked in a browser. */
  walletWith: async ({ phone }, provide) => {
    await provide(async (cards = [], options = {}) => {
      const [account, page] = await Promise.all([createAccount(testServer(), cards), phone(options)]);
      await signIn(page, account);
      return { account, page };
    });
  },
});

export async function signInWithCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'One-time code').fill(await askForCode(page, email, 'Send me a code'));
}

export async function createVault(page, passphrase, repeated = passphrase) {
  await fillIn(page, { Passphrase: passphrase, 'Repeat passphrase': repeated });
  await button(page, 'Create vault').click();
}

export function expectBalance(page, balance) {
  return expect(page.getByLabel(`Balance: ${balance}`, { exact: true })).toBeVisible();
}

/** The account's cards as a new phone would get them from the server. */
export async function cardsOnServer(account) {
  const { wallet, sync } = await account.phone();
  await sync();
  return wallet.snapshot.cards;
}
