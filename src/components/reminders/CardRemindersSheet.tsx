import { useState, type ReactNode } from 'react';
import { expiryText } from '@/components/card/cardWords';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/Field';
import { Note } from '@/components/ui/Note';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useDateFormat, useToday } from '@/hooks/useDates';
import type { Card } from '@/lib/cards/card';
import { snoozesFor } from '@/lib/reminders/gaps';
import { wallet } from '@/stores/walletStore';
import { OffsetChips } from './OffsetChips';
import { ReminderPreview } from './ReminderPreview';

type Changes = Partial<Pick<Card, 'reminderOffsets' | 'snoozedUntil'>>;

function Choices({ card, onSaved }: { card: Card; onSaved: () => void }): ReactNode {
  // Only what is touched is saved, so that another phone's change to the rest stands.
  const [changes, setChanges] = useState<Changes>({});
  const change = (more: Changes): void => setChanges({ ...changes, ...more });
  const chosen = { ...card, ...changes };
  const snoozes = snoozesFor(card, useToday());
  const save = useAction(() => wallet().updateCard(card.id, changes).then(onSaved));
  return (
    <>
      <OffsetChips
        value={chosen.reminderOffsets}
        onChange={(reminderOffsets) => change({ reminderOffsets })}
      />
      {snoozes.length > 0 && (
        <FieldFrame label="Snooze: one more reminder">
          <ChipGroup label="Snooze">
            {snoozes.map(({ label, date }) => (
              <Chip
                key={date}
                role="checkbox"
                label={label}
                checked={chosen.snoozedUntil === date}
                onPress={() => change({ snoozedUntil: chosen.snoozedUntil === date ? null : date })}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      )}
      <ReminderPreview card={chosen} onOffsets={(reminderOffsets) => change({ reminderOffsets })} />
      <Note>{save.error}</Note>
      <Button label="Save reminders" busy={save.busy} onPress={save.run} />
    </>
  );
}

export function CardRemindersSheet({ card, ...sheet }: Openable & { card: Card }): ReactNode {
  const expiry = expiryText(card.expiresOn, useToday(), useDateFormat());
  return (
    <Sheet {...sheet} title="Reminders" subject={`${card.retailer} · ${expiry}`}>
      <Choices card={card} onSaved={sheet.onClose} />
    </Sheet>
  );
}
