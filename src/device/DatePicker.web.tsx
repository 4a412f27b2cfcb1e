import type { ReactNode } from 'react';
import { palettes, radius, space, TOUCH_SIZE, typeScale } from '@/constants/theme';
import { isCalendarDate } from '@/lib/cards/calendarDate';
import type { DatePickerProps } from './DatePicker';

function openCalendar(input: HTMLInputElement | null): void {
  try {
    input?.focus();
    input?.showPicker();
  } catch {
    // The input has a button of its own for browsers that do not let a page open it.
  }
}

export function DatePicker({ label, value, scheme, onPick }: DatePickerProps): ReactNode {
  return (
    <input
      ref={openCalendar}
      type="date"
      aria-label={label}
      defaultValue={value}
      onChange={({ target }) => isCalendarDate(target.value) && onPick(target.value)}
      style={{
        minHeight: TOUCH_SIZE,
        paddingInline: space.md,
        border: 'none',
        borderRadius: radius.control,
        font: `${typeScale.input.fontSize}px system-ui`,
        colorScheme: scheme,
        color: palettes[scheme].text,
        background: palettes[scheme].well,
      }}
    />
  );
}
