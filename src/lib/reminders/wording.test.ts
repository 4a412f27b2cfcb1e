import { remindedCard, VOICE } from '../../../test/fakes/remindedCards';
import { toDayNumber } from '../cards/calendarDate';
import { noticeText } from './wording';

const DAY = toDayNumber('2027-01-20');

test.each([
  [{}, 'Cinema card expires in 7 days — 18.50 left.'],
  [{ expiresOn: '2027-01-21' }, 'Cinema card expires tomorrow — 18.50 left.'],
  [{ expiresOn: '2027-01-20' }, 'Cinema card expires today — 18.50 left.'],
  [{ currency: 'JPY' }, 'Cinema card expires in 7 days — 1,850 JPY left.'],
  [{ balanceMinor: null }, 'Cinema card expires in 7 days.'],
  [{ retailer: 'Spa Gift Card' }, 'Spa Gift Card expires in 7 days — 18.50 left.'],
  [{ retailer: 'Book voucher' }, 'Book voucher expires in 7 days — 18.50 left.'],
  [{ retailer: 'Prepaid Mastercard' }, 'Prepaid Mastercard expires in 7 days — 18.50 left.'],
  [{ retailer: 'Picard' }, 'Picard card expires in 7 days — 18.50 left.'],
  [{ retailer: 'Two\nLines' }, 'Two Lines card expires in 7 days — 18.50 left.'],
])('%j reads "%s"', (changes, text) => {
  expect(noticeText([remindedCard(changes)], DAY, VOICE)).toBe(text);
});

test('cards that do not fit in four lines are counted', () => {
  const cards = [...'ABCDEF'].map((retailer) => remindedCard({ retailer, balanceMinor: null }));
  expect(noticeText(cards.slice(0, 4), DAY, VOICE)).toMatch(/\nD card expires in 7 days\.$/);
  expect(noticeText(cards, DAY, VOICE)).toMatch(/\nC card expires in 7 days\.\nand 3 more$/);
});

test('discreet wording names no retailer or amount', () => {
  const voice = { ...VOICE, discreet: true };
  expect(noticeText([remindedCard()], DAY, voice)).toBe('A gift card expires in 7 days.');
  expect(noticeText([remindedCard(), remindedCard()], DAY, voice)).toBe(
    '2 gift cards expire soon, the first in 7 days.',
  );
});
