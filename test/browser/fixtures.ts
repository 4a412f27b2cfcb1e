import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import { newPhone, signIn } from '../../dev/web/drive';

export { expect };
export * from '../../dev/web/drive';
export { inDays, sampleCard } from '../../dev/accounts/localWallet';

// The browser itself reports each refused or unreachable request, which several tests cause on purpose.
const NOT_OURS = /^Failed to load resource/;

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
