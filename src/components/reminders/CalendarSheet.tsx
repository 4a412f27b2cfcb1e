import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useDates';
import { useVoice } from '@/hooks/useReminders';
import { calendarCards } from '@/lib/transfer/calendarFile';
import { counted } from '@/lib/words';
import { shareCalendar } from '@/stores/reminderStore';
import { useWalletStore } from '@/stores/walletStore';

function Offer({ onShared }: { onShared: () => void }): ReactNode {
  const today = useToday();
  const voice = useVoice();
  const count = useWalletStore(({ cards }) => calendarCards(cards, today).length);
  const share = useAction(() => shareCalendar(voice).then(onShared));
  if (count === 0) {
    return (
      <Text color="muted">
        Once a card with money on it has an expiry date, you can add it to your calendar here.
      </Text>
    );
  }
  return (
    <>
      <Text color="muted">
        A file of {counted(count, 'expiry date')}, with an alert for each reminder. Open it with your
        calendar, or e-mail it to yourself. It does not follow later changes to your cards.
      </Text>
      <Banner
        tone="brand"
        title="The file is not encrypted."
        message={`It holds ${voice.discreet ? 'only dates' : 'retailers, balances and dates'}, never a card number or PIN.`}
      />
      <Note>{share.error}</Note>
      <Button label="Get the calendar file" busy={share.busy} onPress={share.run} />
    </>
  );
}

export function CalendarSheet(sheet: Openable): ReactNode {
  return (
    <Sheet {...sheet} title="Add to calendar">
      <Offer onShared={sheet.onClose} />
    </Sheet>
  );
}
