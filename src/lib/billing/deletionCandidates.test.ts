import { isDeletionCandidate } from './deletionCandidates';

const TODAY = '2027-01-09';
const ACTIVE_CARD = { status: 'active', expiresOn: TODAY, needsBalanceCheck: false };

test.each([
  ['is archived', { status: 'archived' }],
  ['is empty', { status: 'empty' }],
  ['expired yesterday', { expiresOn: '2027-01-08' }],
])('a card that %s is a deletion candidate', (_, overrides) => {
  expect(isDeletionCandidate({ ...ACTIVE_CARD, ...overrides }, TODAY)).toBe(true);
});

test.each([
  ['expires today', {}],
  ['was overdrawn by conflicting spends', { status: 'empty', needsBalanceCheck: true }],
])('a card that %s is not a deletion candidate', (_, overrides) => {
  expect(isDeletionCandidate({ ...ACTIVE_CARD, ...overrides }, TODAY)).toBe(false);
});
