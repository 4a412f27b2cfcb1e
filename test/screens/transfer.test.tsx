import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { pickFile } from '@/device/pickFile';
import { shareFile } from '@/device/shareFile';
import { toUtf8 } from '@/lib/vault/crypto';
import { changePassphrase } from '@/stores/passphrase';
import { wallet } from '@/stores/walletStore';
import { launchApp, PASSPHRASE, press, sampleCard, screen, setOnline, setUpDevice, type } from './app';

jest.mock('@/device/pickFile', () => ({ pickFile: jest.fn() }));
jest.mock('@/device/shareFile', () => ({ shareFile: jest.fn() }));
jest.mock('@/lib/supabase/profiles', () => ({
  ...jest.requireActual('./backend').profiles,
  replaceProfile: async () => true,
}));

async function choose(text) {
  pickFile.mockResolvedValueOnce(text && { name: 'cards', bytes: toUtf8(text) });
  await press('Choose a file');
}

test('a backup brings a deleted card back after a passphrase change, and leaves newer preferences alone', async () => {
  await setUpDevice([sampleCard({ barcodeValue: '0099', barcodeFormat: 'QR' })]);
  launchApp('/settings');
  await press(/^Export/);
  await press(/^Encrypted backup/);
  await type('Vault passphrase', `${PASSPHRASE}x`);
  await press('Export backup');
  await screen.findByText('That is not your vault passphrase.');
  expect(shareFile).not.toHaveBeenCalled();
  await type('Vault passphrase', PASSPHRASE);
  await press('Export backup');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());

  await act(async () => {
    await changePassphrase(PASSPHRASE, 'walrus pencil harbour moon');
    await wallet().deleteCard(wallet().snapshot.cards[0].id);
    await wallet().setPreferences({ primaryCurrency: 'EUR' });
  });
  await press(/^Import/);
  await choose(shareFile.mock.lastCall[0].text);
  await type('Backup passphrase', PASSPHRASE);
  await press('Open');
  await screen.findByText('Totals in USD. Replaces what you chose in Settings.');
  await press('Import 1 card');
  await screen.findByText('Import complete');
  expect(wallet().snapshot).toMatchObject({
    cards: [{ barcodeValue: '0099', barcodeFormat: 'QR', balanceMinor: 5000, reminderOffsets: [7, 1] }],
    preferences: { primaryCurrency: 'EUR' },
  });
});

test('a cancelled picker and a full disk both leave the wallet unchanged, and the import can be tried again', async () => {
  await setUpDevice();
  launchApp('/settings/import');
  await choose(null);
  await setOnline(false);
  await choose('Store,Number,Balance\nSpa,7788,5\nZoo,9900,7');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
  await press('Import 2 cards');
  await screen.findByText(/could not be saved on this device/);
  expect(wallet().snapshot.cards).toEqual([]);

  await press('Import 2 cards');
  await screen.findByText('2 cards are now in your wallet.');
  expect(wallet().snapshot.cards).toHaveLength(2);
});
