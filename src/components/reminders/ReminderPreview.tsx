import { Fragment, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Note } from '@/components/ui/Note';
import { NotificationPreview } from '@/components/ui/NotificationPreview';
import { Strong, Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useDates';
import { useDayFormat, useNextMorning, useVoice } from '@/hooks/useReminders';
import type { ReminderOffset } from '@/lib/cards/card';
import { toggled, workingOffsets } from '@/lib/reminders/gaps';
import { REMINDER_TIME, remindersFrom, type Timing } from '@/lib/reminders/mornings';
import { noticeText, offsetsText, type NamedCard } from '@/lib/reminders/wording';
import { counted, nounFor } from '@/lib/words';

type Props = { card: Timing & NamedCard; onOffsets: (offsets: ReminderOffset[]) => void };

function Remark({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="detail" color="muted">
      {children}
    </Text>
  );
}

/** The days on which a card's reminders will come, and what the first will say. */
export function ReminderPreview({ card, onOffsets }: Props): ReactNode {
  const today = useToday();
  const nextMorning = useNextMorning();
  const formatDay = useDayFormat();
  const voice = useVoice();
  const { expiresOn, reminderOffsets, status } = card;

  if (expiresOn === null) return <Remark>Reminders start once the card has an expiry date.</Remark>;
  if (expiresOn < today) {
    return (
      <Note tone="warning">This date has passed. The card will show as expired, with no reminders.</Note>
    );
  }
  if (status !== 'active') return <Remark>An {status} card gets no reminders.</Remark>;

  const coming = remindersFrom(card, nextMorning);
  const working = workingOffsets(expiresOn, nextMorning);
  const passed = reminderOffsets.filter((offset) => !working.includes(offset));
  const passedText =
    passed.length > 0 &&
    `${offsetsText(passed)} before ${nounFor(passed.length, 'has', 'have')} already passed.`;

  if (!coming[0]) {
    const [nearest] = working;
    const offer = nearest && {
      label: `Remind me ${offsetsText([nearest])} before`,
      onPress: () => onOffsets(toggled(reminderOffsets, nearest)),
    };
    return (
      <Banner
        tone="warning"
        title="No reminder will arrive."
        message={passedText || 'None is chosen.'}
        action={offer}
      />
    );
  }
  return (
    <>
      <Remark>
        {counted(coming.length, 'reminder')}:{' '}
        {coming.map(({ day }, index) => (
          <Fragment key={day}>
            {index > 0 && (index === coming.length - 1 ? ' and ' : ', ')}
            <Strong>{formatDay(day)}</Strong>
          </Fragment>
        ))}
        , {REMINDER_TIME}
      </Remark>
      {passedText && <Remark>{passedText}</Remark>}
      <NotificationPreview text={noticeText([card], coming[0].day, voice)} />
    </>
  );
}
