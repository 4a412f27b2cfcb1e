import type { BalanceEntry } from '@/lib/cards/ledger';
import type { NewCard } from '@/lib/wallet/wallet';
import { inDays } from './localWallet';
import type { Login } from './testAccount';

export const DEMO_LOGIN: Login = {
  email: 'demo@example.com',
  password: 'demo-password',
  passphrase: 'spend it before it is gone',
};

type Step = [daysAgo: number, amountMinor: number, note?: string];

/** A card that started with the first amount, of which the others were then spent. */
function card(retailer: string, cardNumber: string, steps: Step[], details: Partial<NewCard>): NewCard {
  const currency = details.currency ?? 'USD';
  const history = steps.map(([daysAgo, amountMinor, note = null], index): BalanceEntry => {
    const at = Date.now() - daysAgo * 86_400_000;
    return {
      id: crypto.randomUUID(),
      kind: index === 0 ? 'initial' : 'spend',
      amountMinor,
      currency,
      at,
      note,
      replacedMinor: null,
    };
  });
  return {
    retailer,
    cardNumber,
    barcodeValue: cardNumber,
    barcodeFormat: 'CODE128',
    currency,
    reminderOffsets: [30, 7, 1],
    history,
    ...details,
  };
}

/** A family's wallet, with a card in each state. Retailers and numbers are invented. */
export function demoCards(): NewCard[] {
  return [
    card(
      'Cinema',
      '7700412955830164',
      [
        [200, 4000],
        [41, 2150, 'Two tickets'],
      ],
      { expiresOn: inDays(7), barcodeFormat: 'QR' },
    ),
    card(
      'Bookshop',
      '6035718800421937',
      [
        [13, 5000],
        [0, 2000, 'Two paperbacks'],
      ],
      { pin: '4B21', expiresOn: inDays(20), reminderOffsets: [14, 7, 1] },
    ),
    card(
      'Corner Coffee',
      '4006381333931',
      [
        [60, 5000],
        [22, 640],
        [8, 360, 'Flat white'],
      ],
      { currency: 'EUR', expiresOn: inDays(83), barcodeFormat: 'EAN13' },
    ),
    card('Home & Garden', '6280551047720038115', [[13, 15000]], {
      pin: '0042',
      expiresOn: inDays(140),
      notes: 'From Gran, for the new flat. In store only.',
    }),
    card(
      'Trail Sports',
      '5045079812236640',
      [
        [95, 7500],
        [30, 2500, 'Wool socks'],
      ],
      { pin: '918273', expiresOn: inDays(358), barcodeFormat: 'PDF417' },
    ),
    card('Toy Chest', 'TC-88KD-2041-XW', [], { barcodeValue: null }),
    card(
      'Noodle Bar',
      '3310990012457',
      [
        [150, 2500],
        [70, 2500, 'Birthday dinner'],
      ],
      { expiresOn: inDays(215), archived: true },
    ),
  ];
}
