import type { Browser, BrowserContextOptions, FileChooser, Locator, Page } from '@playwright/test';
import type { Login } from '../accounts/testAccount';
import { testServer } from '../supabase/localServer';
import { codeSentBy } from '../supabase/mail';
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

export async function fillIn(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

/** Presses a button that opens a picker, and picks this file there. */
export async function pickFile(
  page: Page,
  label: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(file);
}

export async function cameraStarted(page: Page): Promise<void> {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page): Promise<void> {
  await cameraStarted(page);
  await button(page, 'Take photo').click();
}

/** Chooses from the menu on Card Detail. */
export async function cardAction(page: Page, name: string): Promise<void> {
  await button(page, 'Edit, archive or delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
}

export async function spend(page: Page, amount: string, note = ''): Promise<void> {
  await button(page, 'Record spend').click();
  await field(page, 'Amount').and(page.locator(':focus')).waitFor();
  await fillIn(page, { Amount: amount, Note: note });
  await button(page, 'Save spend').click();
}

export async function openTab(page: Page, name: 'Wallet' | 'Reminders' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** The code that pressing this button sends. */
export function askForCode(page: Page, email: string, label: string): Promise<string> {
  return codeSentBy(testServer(), email, () => button(page, label).click());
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
