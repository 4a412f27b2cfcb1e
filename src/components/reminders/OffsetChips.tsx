import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/Field';
import { REMINDER_OFFSETS, type ReminderOffset } from '@/lib/cards/card';
import { toggled } from '@/lib/reminders/gaps';
import { counted } from '@/lib/words';

type Props = { value: readonly ReminderOffset[]; onChange: (offsets: ReminderOffset[]) => void };

const LABEL = 'Remind me before';

export function OffsetChips({ value, onChange }: Props): ReactNode {
  return (
    <FieldFrame label={LABEL}>
      <ChipGroup label={LABEL}>
        {REMINDER_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            label={counted(offset, 'day')}
            checked={value.includes(offset)}
            onPress={() => onChange(toggled(value, offset))}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
