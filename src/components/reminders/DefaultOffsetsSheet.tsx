import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { SwitchRow } from '@/components/ui/Row';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useDates';
import { useNextMorning } from '@/hooks/useReminders';
import { hasExpired } from '@/lib/cards/expiry';
import { remindersFrom, type Timing } from '@/lib/reminders/mornings';
import { counted } from '@/lib/words';
import { toast } from '@/stores/toastStore';
import { useWalletStore, wallet } from '@/stores/walletStore';
import { OffsetChips } from './OffsetChips';

function Choices({ onSaved }: { onSaved: () => void }): ReactNode {
  const today = useToday();
  const nextMorning = useNextMorning();
  const cards = useWalletStore((state) => state.cards);
  const [offsets, setOffsets] = useState(useWalletStore((state) => state.preferences.defaultOffsets));
  const [applies, setApplies] = useState(false);

  const differing = cards.filter(
    (card) =>
      !card.archived && !hasExpired(card.expiresOn, today) && card.reminderOffsets.join() !== offsets.join(),
  );
  const changed = applies ? differing : [];
  const isReminded = (card: Timing): boolean => remindersFrom(card, nextMorning).length > 0;
  const silenced = changed.filter(
    (card) => !isReminded({ ...card, reminderOffsets: offsets }) && isReminded(card),
  );

  const save = useAction(async () => {
    await wallet().setPreferences({ defaultOffsets: offsets });
    await wallet().updateCards(
      changed.map(({ id }) => id),
      { reminderOffsets: offsets },
    );
    toast(
      changed.length > 0 ? `Saved, and ${counted(changed.length, 'card')} changed.` : 'Saved for new cards.',
    );
    onSaved();
  });

  return (
    <>
      <OffsetChips value={offsets} onChange={setOffsets} />
      {offsets.length === 0 && <Note tone="warning">New cards will start with no reminder.</Note>}
      {differing.length > 0 && (
        <SwitchRow
          title="Apply to existing cards"
          subtitle={`${counted(differing.length, 'card has', 'cards have')} other reminders now`}
          on={applies}
          onChange={setApplies}
        />
      )}
      {silenced.length > 0 && (
        <Note tone="warning">{`${counted(silenced.length, 'card')} would have no reminder left.`}</Note>
      )}
      <Note>{save.error}</Note>
      <Button label="Save defaults" busy={save.busy} onPress={save.run} />
    </>
  );
}

export function DefaultOffsetsSheet(sheet: Openable): ReactNode {
  return (
    <Sheet {...sheet} title="Default reminders" subject="Every new card starts with these.">
      <Choices onSaved={sheet.onClose} />
    </Sheet>
  );
}
