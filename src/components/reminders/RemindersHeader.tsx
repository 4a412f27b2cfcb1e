import { useState, type ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Strong } from '@/components/ui/Text';
import { SOON_DAYS } from '@/lib/cards/expiry';
import { amountsOf, type Outlook } from '@/lib/reminders/outlook';
import { counted, listed, nounFor } from '@/lib/words';
import { CalendarSheet } from './CalendarSheet';

type Summed = { outlook: Outlook; currency: string };

function Summary({ outlook: { soon, soonCount }, currency }: Summed): ReactNode {
  const period = `in the next ${SOON_DAYS} days`;
  if (soonCount === 0) return `Nothing expires ${period}`;
  const amounts = amountsOf(soon, currency);
  return (
    <>
      <Strong>{listed(amounts) || counted(soonCount, 'card')}</Strong>{' '}
      {nounFor(amounts.length || soonCount, 'expires', 'expire')} {period}
    </>
  );
}

type Props = Summed & { downloading: boolean; children: ReactNode };

export function RemindersHeader({ downloading, children, ...summed }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TabHeader
        title="Reminders"
        summary={downloading ? 'Waiting for your cards…' : <Summary {...summed} />}
        actions={
          <IconButton
            variant="well"
            icon="calendar-outline"
            label="Add to calendar"
            onPress={() => setOpen(true)}
          />
        }
      >
        {children}
      </TabHeader>
      <CalendarSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
