import { EXAMPLE_SCAN } from '../../../dev/sandbox/scanService';
import { connect } from './client';
import { scanOnServer } from './scan';

const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

/** Scans through the real SDK, with the wait for a token and the network's answer given. */
function scan(answer, tokenMs = 0) {
  const server = connect({ url: 'http://127.0.0.1:9', anonKey: 'test' }, undefined, async () => answer());
  server.auth.getSession = () => after(tokenMs, { data: { session: { user: { id: 'ada' } } } });
  return scanOnServer(server, 'ada', new Uint8Array(1), { dateOrder: 'dmy', currency: 'EUR' });
}

afterEach(() => jest.useRealTimers());

test('a scan is given up after 15 seconds, counting the wait for a token', async () => {
  jest.useFakeTimers();
  const failed = jest.fn();
  scan(() => after(10_000, Response.json(EXAMPLE_SCAN)), 6_000).catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.lastCall).toMatchObject([{ trouble: 'slow' }]);
});

test.each([
  [401, 'Sign in again'],
  [410, 'has been deleted'],
  [413, 'too large'],
  [415, 'could not open'],
  [429, 'in an hour'],
  [546, 'had a problem'],
  [200, 'had a problem'],
])('a %i without a result is explained', async (status, words) => {
  await expect(scan(() => new Response('<html>', { status }))).rejects.toThrow(words);
});

test('values that no card can hold are left blank, and the rest kept', async () => {
  const reply = { ...EXAMPLE_SCAN, currency: 'ZZZ', expiresOn: '2031-02-30', balanceMinor: -1 };
  expect(await scan(() => Response.json(reply))).toEqual({
    ...EXAMPLE_SCAN,
    currency: null,
    balanceMinor: null,
  });
});
