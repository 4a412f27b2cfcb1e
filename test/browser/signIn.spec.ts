import { createAccount, newLogin } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import {
  askForCode,
  button,
  createVault,
  enterPassword,
  expect,
  field,
  signInWithCode,
  test,
  unlock,
} from './fixtures';

test('acceptance 1: a new account signs in with a code, creates a passphrase and finds an empty wallet', async ({
  phone,
}) => {
  const { email, passphrase } = newLogin();
  const page = await phone();
  await page.clock.install();
  await page.goto('/');
  await field(page, 'E-mail address').fill('not an address');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');

  await field(page, 'E-mail address').fill(` ${email.toUpperCase()}`);
  const first = await askForCode(page, email, 'Send me a code');
  await field(page, 'One-time code').pressSequentially(first === '000000' ? '111111' : '000000');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await expect(button(page, /^Send a new code in/)).toBeDisabled();
  await page.clock.fastForward(61_000);
  await field(page, 'One-time code').fill(
    `Your code is ${await askForCode(page, email, 'Send a new code')}.`,
  );

  await expect(page.getByText('Nobody can reset it, not even us.')).toBeVisible();
  await createVault(page, 'too short');
  await expect(page.getByRole('alert')).toContainText('Use at least 10 characters');
  await createVault(page, 'password1234', 'password1235');
  await expect(page.getByText('Weak')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('do not match');
  await createVault(page, passphrase);

  await expect(page.getByText('No cards yet')).toBeVisible();
  await expect(page.getByLabel('Total value')).toContainText('0.00');
  await expect(button(page, 'Scan')).toBeVisible();
  await expect(button(page, 'Add by hand')).toBeVisible();
});

test('an unreachable or slow server is named, and each step can be tried again', async ({ phone }) => {
  const [account, page] = await Promise.all([createAccount(testServer()), phone()]);
  await page.clock.install();
  await page.goto('/nowhere');
  await button(page, 'Go to my wallet').click();
  await field(page, 'E-mail address').fill(account.email);

  await page.route('**/auth/v1/otp', (route) => route.abort(), { times: 1 });
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText('cannot reach the server');

  await page.route('**/auth/v1/otp', () => {}, { times: 1 });
  await button(page, 'Send me a code').click();
  await expect(button(page, 'Send me a code')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(16_000);
  await expect(page.getByRole('alert')).toContainText('taking too long');

  // A failed look-up must not be taken for a new user.
  await page.route('**/rest/v1/profiles*', (route) => route.abort());
  await signInWithCode(page, account.email);
  await expect(page.getByText('cannot reach the server')).toBeVisible();
  await expect(page.getByText('Looking for your vault')).toBeVisible();
  await page.unroute('**/rest/v1/profiles*');
  await button(page, 'Try again').click();

  await unlock(page, 'not the passphrase');
  await expect(page.getByRole('alert')).toContainText('That is not your vault passphrase');
  await button(page, 'Forgot passphrase?').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Nobody can recover it.*still unlocked.*Export.*start again/,
  );
  await page.keyboard.press('Escape');
  await button(page, 'Use another account').click();
  await button(page, 'Sign out of this device').click();
  await enterPassword(page, { ...account, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('do not match');
});

test('of two phones creating a vault at once, the second unlocks the first one’s', async ({ phone }) => {
  const { email, passphrase } = newLogin();
  const [first, second] = [await phone(), await phone()];
  for (const page of [first, second]) {
    await page.goto('/');
    await signInWithCode(page, email);
    await field(page, 'Passphrase').waitFor();
  }
  await createVault(first, passphrase);
  await expect(first.getByText('No cards yet')).toBeVisible();
  await createVault(second, 'quite another passphrase');
  await unlock(second, passphrase);
  await expect(second.getByText('No cards yet')).toBeVisible();
});
