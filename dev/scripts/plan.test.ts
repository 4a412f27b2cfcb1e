import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { remindedCard } from '../../test/fakes/remindedCards';
import { ROOT } from '../shell';

const folder = mkdtempSync(path.join(tmpdir(), 'spendby-plan-'));
afterAll(() => rmSync(folder, { recursive: true }));

const walletOf = (...cards) =>
  JSON.stringify({ now: '2027-01-07T10:00+01:00', primaryCurrency: 'usd', cards });

function plan(text, TZ = 'Europe/Berlin') {
  const file = path.join(folder, 'wallet.json');
  writeFileSync(file, text);
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/scripts/plan.ts', file], {
    cwd: ROOT,
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
}

test('prints the plan in the zone of TZ, from a file with a byte order mark and a deleted card', () => {
  const cards = [remindedCard({ reminderOffsets: [7] }), remindedCard({ retailer: 'Zoo', deleted: true })];
  expect(JSON.parse(plan(`\ufeff${walletOf(...cards)}`).stdout)).toEqual([
    {
      fireAt: '2027-01-20T08:00:00.000Z',
      text: 'Cinema card expires in 7 days — 18.50 left.',
      cardIds: ['Cinema'],
    },
  ]);
});

test.each([
  ['wallet.json is not JSON', '', 'UTC'],
  ['Two cards have the same id', walletOf(remindedCard(), remindedCard()), 'UTC'],
  ['cards[0].retailer', walletOf(remindedCard({ id: 'a', retailer: ' ' })), 'UTC'],
  ['TZ=Europe/Berln is not the name of a zone', walletOf(), 'Europe/Berln'],
])('bad input prints no plan and names the cause: %s', (cause, text, zone) => {
  expect(plan(text, zone)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
});
