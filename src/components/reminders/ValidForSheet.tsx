import { useState, type ReactNode } from 'react';
import { SelectField } from '@/components/ui/Field';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { DatePicker } from '@/device/DatePicker';
import { useDateFormat, useToday } from '@/hooks/useDates';
import { useScheme } from '@/hooks/useTheme';
import { addMonths, type CalendarDate } from '@/lib/cards/calendarDate';

type Choice = { onPick: (expiresOn: CalendarDate) => void };

const TERMS_IN_MONTHS = [6, 12, 24, 36];

function Terms({ onPick }: Choice): ReactNode {
  const format = useDateFormat();
  const scheme = useScheme();
  const [from, setFrom] = useState(useToday());
  const [picking, setPicking] = useState(false);
  return (
    <>
      <SelectField
        label="Counted from"
        icon="calendar-outline"
        value={format(from, { weekday: true, year: true })}
        onPress={() => setPicking(!picking)}
      />
      {picking && (
        <DatePicker
          label="First day"
          value={from}
          scheme={scheme}
          onPick={setFrom}
          onClose={() => setPicking(false)}
        />
      )}
      <Divided>
        {TERMS_IN_MONTHS.map((months) => {
          const expiresOn = addMonths(from, months);
          return (
            <Row
              key={months}
              title={`${months} months`}
              subtitle={`Until ${format(expiresOn, { year: true })}`}
              onPress={() => onPick(expiresOn)}
            />
          );
        })}
      </Divided>
    </>
  );
}

export function ValidForSheet({ onPick, ...sheet }: Openable & Choice): ReactNode {
  return (
    <Sheet {...sheet} title="Valid for" subject="For a card that says “valid 24 months from purchase”.">
      <Terms onPick={onPick} />
    </Sheet>
  );
}
