import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { DatePicker } from '@/device/DatePicker';
import { region } from '@/device/region';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { useSheets } from '@/hooks/useSheets';
import { useLargeText, useScheme } from '@/hooks/useTheme';
import { isCalendarDate, type CalendarDate } from '@/lib/cards/calendarDate';
import type { CardFormValues } from '@/lib/cards/cardForm';
import { timeLeftText } from '@/lib/cards/expiry';
import { DATE_PATTERNS, parseExpiry } from '@/lib/cards/typedExpiry';
import { MonthSheet } from './MonthSheet';
import { ValidForSheet } from './ValidForSheet';

/** Text that is no date stays in `expiresOn` as typed, so that the form refuses it and does not drop it. */
type Expiry = Pick<CardFormValues, 'expiresOn' | 'neverExpires'>;

type Props = { value: Expiry; onChange: (expiry: Expiry) => void; error?: string; warning?: string };

export function dateIn({ expiresOn }: Expiry): CalendarDate | null {
  return expiresOn !== null && isCalendarDate(expiresOn) ? expiresOn : null;
}

/** Takes an expiry in each of the ways that cards print one. */
export function ExpiryInput({ value, onChange, error, warning }: Props): ReactNode {
  const today = useToday();
  const format = useDateFormat();
  const scheme = useScheme();
  const weekday = !useLargeText();
  const pickers = useSheets<'calendar' | 'month' | 'term'>();
  const calendar = pickers.propsOf('calendar');
  const [typing, setTyping] = useState<string | null>(null);
  // How typed text was read stays on show afterwards, so that nothing moves under the next tap.
  const [wasTyped, setWasTyped] = useState(false);

  const date = dateIn(value);
  const spelledOut = date && format(date, { weekday, year: true });
  const mistake = value.expiresOn === null ? undefined : parseExpiry(value.expiresOn, region.dateOrder).error;

  function type(text: string): void {
    setTyping(text);
    setWasTyped(true);
    onChange({
      expiresOn: parseExpiry(text, region.dateOrder).date ?? (text.trim() || null),
      neverExpires: false,
    });
  }
  function set(expiresOn: CalendarDate | null, neverExpires = false): void {
    setTyping(null);
    onChange({ expiresOn, neverExpires });
  }
  function choose(expiresOn: CalendarDate | null, neverExpires = false): void {
    set(expiresOn, neverExpires);
    pickers.close();
  }
  function openCalendar(): void {
    Keyboard.dismiss();
    pickers.show('calendar');
  }

  return (
    <View style={styles.input}>
      <Field
        label="Expiry date"
        value={typing ?? spelledOut ?? value.expiresOn ?? ''}
        placeholder={value.neverExpires ? 'No expiry' : `${DATE_PATTERNS[region.dateOrder]} or MM/YY`}
        onChangeText={type}
        onFocus={pickers.close}
        onBlur={() => setTyping(null)}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={40}
        error={error || typing === null ? mistake : undefined}
        warning={warning}
        trailing={
          <IconButton
            icon={calendar.open ? 'chevron-up' : 'calendar-outline'}
            label={calendar.open ? 'Close the calendar' : 'Open the calendar'}
            color="brand"
            onPress={calendar.open ? calendar.onClose : openCalendar}
          />
        }
      />
      {wasTyped && date && (
        <Text variant="detail" color="muted">
          {spelledOut} · {timeLeftText(date, today)}
        </Text>
      )}
      {calendar.open && (
        <DatePicker
          label="Last valid day"
          value={date ?? today}
          scheme={scheme}
          onPick={set}
          onClose={calendar.onClose}
        />
      )}
      <ChipGroup label="Other ways to give the expiry">
        <Chip label="Month/year" onPress={() => pickers.show('month')} />
        <Chip label="Valid for…" onPress={() => pickers.show('term')} />
        <Chip
          role="checkbox"
          label="Doesn’t expire"
          checked={value.neverExpires}
          onPress={() => choose(null, !value.neverExpires)}
        />
      </ChipGroup>
      <MonthSheet {...pickers.propsOf('month')} value={date} onPick={choose} />
      <ValidForSheet {...pickers.propsOf('term')} onPick={choose} />
    </View>
  );
}

const styles = StyleSheet.create({ input: { gap: space.sm } });
