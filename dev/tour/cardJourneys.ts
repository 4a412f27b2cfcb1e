import type { NewCard } from '@/lib/wallet/wallet';
import { demoCards } from '../accounts/demoWallet';
import { inDays, sampleCard } from '../accounts/localWallet';
import { EXAMPLE_SCAN, standInScanService } from '../sandbox/scanService';
import { cameraStarted, cardAction, fillIn, openTab, takePhoto } from '../web/drive';
import { setPermission } from '../web/surroundings';
import type { Journey } from './journey';

export const shopping: Journey = async ({ page, enter, press, stop }) => {
  await enter(demoCards());
  await stop('wallet', /[1-9]\d* reminders set/);
  await openTab(page, 'Reminders');
  await stop('reminders', 'Upcoming');
  await page.getByRole('radio', { name: 'No reminder' }).click();
  await stop('no-reminder', 'Add a date');
  await press('Add to calendar');
  await stop('calendar', 'Get the calendar file');
  await press('Cancel');
  await openTab(page, 'Wallet');
  await press(/^Bookshop, /);
  await stop('card', /^Balance$/);
  await press('Show full screen');
  await stop('full-screen', 'Bookshop');
  await press('Close', /^Next reminder/);
  await stop('card-reminders', 'Save reminders');
  await press('Cancel', 'Edit, archive or delete');
  await stop('card-actions', 'Card actions');
  await press(/^Delete/);
  await stop('delete-card', 'There is still');
  await press('Cancel', 'Set balance');
  await stop('set-balance', 'Save balance');
  await press('Cancel', 'Record spend');
  await fillIn(page, { Amount: '12.40' });
  await stop('spend', 'Leaves');
  await press('All of it', 'Save spend');
  await stop('emptied', 'This card is empty');
  await press('Keep it', 'Undo');
  await stop('undo', 'Undo this entry?');
  await press('Undo entry', 'Back');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await stop('archived-offline', 'Noodle Bar');
  await press('Search');
  await fillIn(page, { 'Search cards': 'zoo' });
  await stop('no-match', 'No card matches');
};

export const adding: Journey = async ({ page, enter, press, stop }) => {
  await enter();
  const service = await standInScanService(page);
  await press('Add card');
  await stop('add', 'Add a card');
  await page.context().setOffline(true);
  await press(/^Scan/);
  await stop('scan-offline', 'Scanning needs a connection');
  await page.context().setOffline(false);
  await stop('scan-notice', 'Before your first scan');
  await press('Continue');
  await cameraStarted(page);
  await stop('scan', 'Fit the side');
  service.answer = 'never';
  await takePhoto(page);
  await stop('scan-reading', 'Reading your card');
  service.answer = 'unreachable';
  await press('Cancel');
  await takePhoto(page);
  await stop('scan-failed', 'The scan did not work');
  service.answer = {
    status: 200,
    json: {
      ...EXAMPLE_SCAN,
      expiresOn: inDays(20),
      confidences: { ...EXAMPLE_SCAN.confidences, expiresOn: 0.9 },
    },
  };
  await press('Try again');
  await stop('form', 'hard to read');
  await press('Month/year');
  await stop('month', 'Month and year');
  await press('Cancel', 'Valid for…');
  await stop('valid-for', 'Counted from');
  await press('Cancel', 'Use the card number');
  await page.getByRole('switch', { name: 'Keep the photo' }).click();
  await stop('form-end', 'Keep the photo');
  await press('Back');
  await stop('discard', 'Discard changes?');
  await setPermission(page, 'prompt');
  await press('Keep editing', 'Save card');
  await stop('permission', 'Get reminded in time');
  await press('Not now', /^Photo of the card/);
  await stop('photo', 'You can turn notifications on');
};

const LONG_NAME = 'The Old Northumberland Garden & Kitchenware Emporium Limited';

/** A full free wallet with every value at or near its limit. */
function outsizeCards(): NewCard[] {
  return [
    sampleCard({
      retailer: LONG_NAME,
      cardNumber: '1234567890'.repeat(10),
      pin: 'WWWW8888WWWW8888',
      balanceMinor: 999_999_999_999,
      expiresOn: inDays(2),
      notes: `https://gifts.example/${'balance'.repeat(12)}`,
    }),
    sampleCard({ retailer: LONG_NAME, currency: 'KWD', balanceMinor: 12_345_678, expiresOn: inDays(25) }),
    sampleCard({ retailer: 'Donaudampfschifffahrtsgesellschaft', cardNumber: '1', expiresOn: inDays(-400) }),
    sampleCard({
      retailer: '紀伊國屋書店',
      cardNumber: '2',
      currency: 'JPY',
      expiresOn: inDays(3),
      reminderOffsets: [30],
    }),
    sampleCard({ retailer: 'Cinema', cardNumber: '3', balanceMinor: 0 }),
    ...['EUR', 'GBP', 'CHF', 'IDR', 'SEK'].map((currency, index) =>
      sampleCard({
        retailer: `${currency} voucher`,
        cardNumber: currency,
        currency,
        balanceMinor: 250_075,
        expiresOn: inDays(40 + index),
      }),
    ),
  ];
}

export const extremes: Journey = async ({ page, enter, press, stop }) => {
  await enter(outsizeCards());
  await stop('long-wallet', 'Attention');
  await openTab(page, 'Reminders');
  await stop('long-reminders', 'Upcoming');
  await page.getByRole('radio', { name: 'No reminder' }).click();
  await stop('long-no-reminder', 'Archive it');
  await openTab(page, 'Wallet');
  await press(new RegExp(`^${LONG_NAME}, `));
  await stop('long-card', /^Balance$/);
  await press('Show Card number', 'Show PIN');
  await stop('long-secrets', 'WWWW8888');
  await stop('long-history', 'Starting balance');
  await cardAction(page, 'Edit');
  await fillIn(page, { Retailer: `${LONG_NAME}!`, 'Card number': '', Balance: 'lots' });
  await press('Save card');
  await stop('form-errors', 'Enter a card number');
  await press('Back', 'Discard', 'Back', 'Add card');
  await stop('wallet-full', 'Or free a place');
};
