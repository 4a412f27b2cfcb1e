import { billing as releaseBilling } from '@/device/billing';
import { localWallet } from '../../../dev/accounts/localWallet';
import { StoreUnavailableError } from './billing';
import { placesLeft, planOf, readEntitlement, saveEntitlement, supersedes } from './plan';

const granted = (changes) => ({
  plan: 'unlimited',
  productId: 'p',
  expiresAt: 200,
  lastVerified: 100,
  store: 'sandbox',
  ...changes,
});

test('a release build sells nothing and ignores what the sandbox granted', async () => {
  const { vault } = await localWallet();
  await saveEntitlement(vault, granted());
  expect(planOf(readEntitlement(vault, { trustedStores: ['sandbox'] }))).toBe('unlimited');
  expect(planOf(readEntitlement(vault, releaseBilling))).toBe('free');
  for (const call of ['getProduct', 'buy', 'restore', 'entitlement'])
    await expect(releaseBilling[call]()).rejects.toThrow(StoreUnavailableError);
});

test('only a verification after the end lapses a plan, never the clock', () => {
  expect(planOf(granted())).toBe('unlimited');
  expect(planOf(granted({ lastVerified: 201 }))).toBe('lapsed');
  expect(planOf(granted({ expiresAt: null, lastVerified: 999 }))).toBe('unlimited');
});

test.each([
  ['a renewal', { expiresAt: 300 }, true],
  ['a refund', { plan: 'free' }, true],
  ['the same answer again', { lastVerified: 150 }, false],
  ['this phone’s own plan that ended before a partner’s', { plan: 'free', expiresAt: 50 }, false],
])('%s', (_, changes, isNews) => {
  expect(supersedes(granted(changes), granted())).toBe(isNews);
});

test('the free plan has ten places', () => {
  expect([
    placesLeft('free', 9),
    placesLeft('free', 10),
    placesLeft('lapsed', 14),
    placesLeft('unlimited', 14),
  ]).toEqual([1, 0, 0, Infinity]);
});
