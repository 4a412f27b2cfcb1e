import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test';
import type { Login } from '../accounts/testAccount';
import { PHONE_WINDOW } from './chromium';

/** A new phone-sized browser on the test build, with notifications allowed unless the options say otherwise. */
export async function newPhone(browser: Browser, options: BrowserContextOptions = {}): Promise<Page> {
  const baseURL = process.env.SPENDBY_TEST_APP;
  const context = await browser.newContext({
    ...PHONE_WINDOW,
    baseURL,
    permissions: ['notifications'],
    ...options,
  });
  return context.newPage();
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** A card in the wallet's stack. */
export function stackedCard(page: Page, retailer: string): Locator {
  return page.getByRole('button', { name: `${retailer}, ` });
}

export async function openTab(page: Page, name: 'Wallet' | 'Reminders' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function unlock(page: Page, passphrase: string): Promise<void> {
  await field(page, 'Vault passphrase').fill(passphrase);
  await button(page, 'Unlock').click();
}

export async function enterPassword(
  page: Page,
  { email, password }: Omit<Login, 'passphrase'>,
): Promise<void> {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Use a password instead').click();
  await field(page, 'Sign-in password').fill(password);
  await button(page, 'Sign in').click();
}

/** Opens the app, signs in and unlocks. Resolves once the whole wallet has arrived. */
export async function signIn(page: Page, login: Login): Promise<void> {
  await page.goto('/');
  await enterPassword(page, login);
  await unlock(page, login.passphrase);
  await page.getByText('Total value').waitFor();
}
