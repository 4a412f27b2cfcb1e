import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useDates';
import { useLargeText } from '@/hooks/useTheme';
import { lastDayOfMonth, partsOf, type CalendarDate } from '@/lib/cards/calendarDate';
import { monthName } from '@/lib/reminders/wording';

type Choice = { value: CalendarDate | null; onPick: (expiresOn: CalendarDate) => void };

function Months({ value, onPick }: Choice): ReactNode {
  const today = useToday();
  const [year, setYear] = useState(partsOf(value ?? today).year);
  const flexBasis = useLargeText() ? '45%' : '30%';
  return (
    <>
      <View style={styles.years}>
        <IconButton
          variant="well"
          icon="chevron-back"
          label="Previous year"
          onPress={() => setYear(year - 1)}
        />
        <Text variant="amount" aria-live="polite">
          {year}
        </Text>
        <IconButton
          variant="well"
          icon="chevron-forward"
          label="Next year"
          onPress={() => setYear(year + 1)}
        />
      </View>
      <ChipGroup label="Month" role="radiogroup">
        {Array.from({ length: 12 }, (_, index) => {
          const lastDay = lastDayOfMonth(year, index + 1);
          const month = monthName(lastDay);
          return (
            <View key={month} style={[styles.month, { flexBasis }]}>
              <Chip
                role="radio"
                label={`${lastDay.slice(5, 7)} · ${month.slice(0, 3)}`}
                aria-label={`${month} ${year}`}
                checked={lastDay === value}
                onPress={() => onPick(lastDay)}
              />
            </View>
          );
        })}
      </ChipGroup>
    </>
  );
}

export function MonthSheet({ value, onPick, ...sheet }: Openable & Choice): ReactNode {
  return (
    <Sheet {...sheet} title="Month and year" subject="The card is valid to the last day of that month.">
      <Months value={value} onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  month: { flexGrow: 1 },
});
