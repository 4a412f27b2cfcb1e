import fc from 'fast-check';
import { localWallet, sampleCard } from '../../../dev/accounts/localWallet';
import { CURRENCIES, searchCurrencies } from './currencies';
import { formatAmount, formatMoney, MAX_AMOUNT_MINOR, parseAmount, plainAmount } from './money';
import { regionOf } from './region';
import { quickAmounts } from './spending';

describe.each(['.', ','])('where the decimal mark is "%s"', (mark) => {
  test.each([
    ['3.45', 'USD', 345],
    ['3,45', 'USD', 345],
    ['18.75', 'USD', 1875],
    ['2500', 'EUR', 250000],
    ['2.500,75', 'EUR', 250075],
    ['2,500.75', 'EUR', 250075],
    ['2 500,75', 'EUR', 250075],
    ['2\u00a0500,75', 'EUR', 250075],
    ['2\u202f500,75', 'EUR', 250075],
    ['2’500.75', 'CHF', 250075],
    ['1,23,456.5', 'INR', 12345650],
    ['1.234.567', 'EUR', 123456700],
    ['٢٥٫٥٠', 'USD', 2550],
    ['５０００', 'JPY', 5000],
    [' $19.9 ', 'USD', 1990],
    ['.5', 'USD', 50],
    ['5.', 'USD', 500],
    ['0', 'USD', 0],
    ['5000', 'JPY', 5000],
    ['5,000', 'JPY', 5000],
    ['5000.00', 'JPY', 5000],
    ['12.345', 'KWD', 12345],
    ['9999999999.99', 'USD', MAX_AMOUNT_MINOR],
  ])('%s in %s is %i', (text, currency, minor) => {
    expect(parseAmount(text, currency, mark)).toEqual({ minor });
  });

  test.each(['3.45', '3,45'])('spending %s from 20.00 leaves 16.55', async (typed) => {
    const wallet = await localWallet();
    await wallet.addCard(sampleCard({ balanceMinor: 2000 }));
    await wallet.spend(wallet.snapshot.cards[0].id, parseAmount(typed, 'USD', mark).minor);
    expect(formatAmount(wallet.snapshot.cards[0].balanceMinor, 'USD')).toBe('16.55');
  });

  test.each([
    ['18.75', 'JPY', 'no decimals'],
    ['0.125', 'USD', 'at most 2 decimals'],
    ['1.2345', 'KWD', 'at most 3 decimals'],
    ['-5', 'USD', 'negative'],
    ['10000000000', 'USD', 'too large'],
    ...['', '.', 'ten', '1e3', '1.2.3', '12,34,5', '1 2', '€5', '1$2', '5-'].map((text) => [
      text,
      'USD',
      'Enter an amount',
    ]),
  ])('"%s" in %s is refused', (text, currency, reason) => {
    expect(parseAmount(text, currency, mark)).toEqual({ error: expect.stringContaining(reason) });
  });
});

test('three digits after a lone mark are thousands only where that mark is not the decimal one', () => {
  expect(parseAmount('2,500', 'USD', '.').minor).toBe(250000);
  expect(parseAmount('2.500', 'EUR', ',').minor).toBe(250000);
  expect(parseAmount('2.500', 'USD', '.').error).toMatch('at most 2 decimals');
  expect(parseAmount('12,345', 'KWD', '.').error).toBe('Write 12,345 as 12.345 or 12345.');
  expect(parseAmount('12,345', 'KWD', ',').minor).toBe(12345);
});

test('amounts are shown with the decimals of their currency', () => {
  expect([
    formatMoney(0, 'USD'),
    formatMoney(123456, 'EUR'),
    formatMoney(5000, 'JPY'),
    formatMoney(12345, 'KWD'),
  ]).toEqual(['$0.00', '€1,234.56', '¥5,000', 'KWD\u00a012.345']);
});

test('whatever is shown reads back as the same amount, in any currency and region', () => {
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }));
  const property = fc.property(
    amounts,
    fc.constantFrom(...CURRENCIES),
    fc.constantFrom('.', ','),
    (minor, { code }, mark) => {
      for (const show of [plainAmount, formatAmount, formatMoney])
        expect(parseAmount(show(minor, code), code, mark)).toEqual({ minor });
    },
  );
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('shortcuts are round amounts below the balance', () => {
  expect(quickAmounts(3000, 'USD')).toEqual([500, 1000, 2000]);
  expect(quickAmounts(5000, 'JPY')).toEqual([500, 1000, 2000]);
  expect(quickAmounts(80, 'USD')).toEqual([]);
});

test('the currency search puts an exact code first, then the wallet’s own', () => {
  expect(searchCurrencies('', ['SEK'])[0].code).toBe('SEK');
  expect(searchCurrencies('ron', ['SEK']).slice(0, 2)).toMatchObject([{ code: 'RON' }, { code: 'SEK' }]);
  expect(searchCurrencies('palladium', [])).toEqual([]);
});

test.each([
  ['en-US', 'USD', 'mdy', '.'],
  ['en-GB', 'GBP', 'dmy', '.'],
  ['de-DE', 'EUR', 'dmy', ','],
  ['zh-Hant-TW', 'TWD', 'ymd', '.'],
  ['en', 'USD', 'mdy', '.'],
])('%s starts with %s', (locale, currency, dateOrder, decimalMark) => {
  expect(regionOf(locale)).toEqual({ currency, dateOrder, decimalMark });
});
