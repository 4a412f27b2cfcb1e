import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/Field';
import { space } from '@/constants/theme';
import { REMINDER_OFFSETS, type ReminderOffset } from '@/lib/cards/card';
import { toggled } from '@/lib/reminders/gaps';
import { chunk } from '@/lib/tasks';
import { counted } from '@/lib/words';

type Props = { value: readonly ReminderOffset[]; onChange: (offsets: ReminderOffset[]) => void };

const LABEL = 'Remind me before';
// Where four do not fit on a line they wrap two and two, not three and one.
const PAIRS = chunk(REMINDER_OFFSETS, 2);

export function OffsetChips({ value, onChange }: Props): ReactNode {
  return (
    <FieldFrame label={LABEL}>
      <ChipGroup label={LABEL}>
        {PAIRS.map((pair) => (
          <View key={pair[0]} style={styles.pair}>
            {pair.map((offset) => (
              <Chip
                key={offset}
                role="checkbox"
                label={counted(offset, 'day')}
                checked={value.includes(offset)}
                onPress={() => onChange(toggled(value, offset))}
              />
            ))}
          </View>
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pair: { maxWidth: '100%', flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
