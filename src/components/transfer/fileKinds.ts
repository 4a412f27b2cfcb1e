import type { RowProps } from '@/components/ui/Row';
import type { OpenedFile } from '@/lib/transfer/openFile';

export const FILE_KINDS: Record<
  OpenedFile['kind'],
  Required<Pick<RowProps, 'icon' | 'title' | 'subtitle'>>
> = {
  backup: {
    icon: 'lock-closed-outline',
    title: 'Spendby backup',
    subtitle: 'Brings back barcodes, history and reminders too. Needs its passphrase.',
  },
  sheet: {
    icon: 'grid-outline',
    title: 'CSV file',
    subtitle:
      'From Spendby, or your own spreadsheet saved as CSV. Each row needs a retailer and a card number.',
  },
  catima: {
    icon: 'albums-outline',
    title: 'Catima export',
    subtitle: 'The zip without a password, or the CSV inside it.',
  },
};
