import type { BrowserContextOptions, Page } from '@playwright/test';
import type { NewCard } from '@/lib/wallet/wallet';
import { createAccount, type TestAccount } from '../accounts/testAccount';
import { testServer } from '../supabase/localServer';
import { button, signIn } from '../web/drive';
import { setTextScale } from '../web/surroundings';

/** How the app is looked at. */
export type Look = { window: BrowserContextOptions; textScale?: number };

const SMALL = { width: 320, height: 640 };

export const LOOKS = {
  light: { window: {} },
  dark: { window: { colorScheme: 'dark' } },
  small: { window: { viewport: SMALL } },
  'small-dark-double-text': { window: { viewport: SMALL, colorScheme: 'dark' }, textScale: 2 },
  wide: { window: { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false } },
} satisfies Record<string, Look>;

export type Guide = {
  page: Page;
  /** Signs in to a new account with these cards. */
  enter(cards?: NewCard[]): Promise<TestAccount>;
  /** Presses these buttons in turn. */
  press(...labels: (string | RegExp)[]): Promise<void>;
  /** Stops at the state that shows this text. */
  stop(name: string, text: string | RegExp): Promise<void>;
};

export type Journey = (guide: Guide) => Promise<void>;

const SETTLE_MS = 300;

/** Walks the journey in a new phone, and calls `visit` at each of its stops. */
export async function travel(
  journey: Journey,
  { window, textScale }: Look,
  openPhone: (options: BrowserContextOptions) => Promise<Page>,
  visit: (name: string, page: Page) => Promise<unknown>,
): Promise<void> {
  const page = await openPhone({ permissions: ['camera', 'notifications'], ...window });
  if (textScale) await setTextScale(page, textScale);
  await journey({
    page,
    async enter(cards) {
      const account = await createAccount(testServer(), cards);
      await signIn(page, account);
      return account;
    },
    async press(...labels) {
      for (const label of labels) await button(page, label).first().click();
    },
    async stop(name, text) {
      await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
      await page.waitForTimeout(SETTLE_MS);
      await visit(name, page);
    },
  });
  await page.context().close();
}
