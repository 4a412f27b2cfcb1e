import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ExpiryFields } from '@/components/reminders/ExpiryFields';
import { Panel } from '@/components/ui/Panel';
import { region } from '@/device/region';
import type { CardFormState } from '@/hooks/useCardForm';
import type { Card } from '@/lib/cards/card';
import { parseAmount } from '@/lib/cards/money';

export function ExpiryPanel({ form, saved }: { form: CardFormState; saved?: Card }): ReactNode {
  const { control } = form;
  const [retailer, balance, currency, expiresOn, neverExpires, reminderOffsets] = useWatch({
    control,
    name: ['retailer', 'balance', 'currency', 'expiresOn', 'neverExpires', 'reminderOffsets'],
  });
  const { errors } = useFormState({ control, name: 'expiresOn' });
  return (
    <Panel>
      <ExpiryFields
        value={{ expiresOn, neverExpires, reminderOffsets }}
        onChange={form.change}
        card={{
          retailer,
          currency,
          balanceMinor: parseAmount(balance, currency, region.decimalMark).minor ?? null,
        }}
        saved={saved}
        error={errors.expiresOn?.message}
        warning={form.doubtAbout('expiresOn')}
      />
    </Panel>
  );
}
