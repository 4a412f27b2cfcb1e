import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { palettes } from '@/constants/theme';
import { atLocalHour, localDateOf, type CalendarDate } from '@/lib/cards/calendarDate';

export type DatePickerProps = {
  label: string;
  value: CalendarDate;
  scheme: keyof typeof palettes;
  onPick: (date: CalendarDate) => void;
  /** The picker has gone by itself, and should be unmounted. */
  onClose: () => void;
};

// Midday is on the same date whatever daylight saving does that night.
const MIDDAY = 12;

function DateDialog({ value, onPick, onClose }: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: atLocalHour(value, MIDDAY),
      onValueChange(_, moment) {
        onPick(localDateOf(moment));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

function InlineCalendar({ label, value, scheme, onPick }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      value={atLocalHour(value, MIDDAY)}
      themeVariant={scheme}
      accentColor={palettes[scheme].brand}
      onValueChange={(_, moment) => onPick(localDateOf(moment))}
      style={styles.calendar}
    />
  );
}

/** The system's calendar, shown for as long as it is mounted: a dialog on Android, in place on iOS. */
export const DatePicker = Platform.OS === 'android' ? DateDialog : InlineCalendar;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
