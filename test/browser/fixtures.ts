import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import { codeSentBy } from '../../dev/supabase/mail';
import { button, field, newPhone, signIn } from '../../dev/web/drive';

export { expect };
export * from '../../dev/web/drive';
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

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

/** Sends the app to the background, or brings it back. */
export async function setForeground(page, foreground) {
  await page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    foreground ? 'visible' : 'hidden',
  );
}

export function askForCode(page, email, label) {
  return codeSentBy(testServer(), email, () => button(page, label).click());
}

export async function signInWithCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'One-time code').fill(await askForCode(page, email, 'Send me a code'));
}

export async function fillIn(page, values) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

export async function createVault(page, passphrase, repeated = passphrase) {
  await fillIn(page, { Passphrase: passphrase, 'Repeat passphrase': repeated });
  await button(page, 'Create vault').click();
}

/** Chooses from the menu on Card Detail. */
export async function cardAction(page, name) {
  await button(page, 'Edit, archive or delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

export async function spend(page, amount, note = '') {
  await button(page, 'Record spend').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await fillIn(page, { Amount: amount, Note: note });
  await button(page, 'Save spend').click();
}

export function expectBalance(page, balance) {
  return expect(page.getByLabel(`Balance: ${balance}`, { exact: true })).toBeVisible();
}

/** Leaves the app and returns to it, which makes it sync. */
export async function comeBack(page) {
  await setForeground(page, false);
  await setForeground(page, true);
}

/** The account's cards as a new phone would get them from the server. */
export async function cardsOnServer(account) {
  const { wallet, sync } = await account.phone();
  await sync();
  return wallet.snapshot.cards;
}
