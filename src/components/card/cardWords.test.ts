import { badgeOf } from './cardWords';

test.each([
  [false, 'Empty'],
  [true, 'Check balance'],
])('a zero balance with needsBalanceCheck=%s has the badge "%s"', (needsBalanceCheck, expectedLabel) => {
  const card = { archived: false, balanceMinor: 0, expiresOn: null, needsBalanceCheck };
  expect(badgeOf(card, '2027-01-09').label).toBe(expectedLabel);
});
