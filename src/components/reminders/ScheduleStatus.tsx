import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { notifierHost } from '@/device/notifierHost';
import { useDayFormat, useScheduledCount } from '@/hooks/useReminders';
import { counted } from '@/lib/words';
import { sendTestReminder, useReminderStore } from '@/stores/reminderStore';
import { DeliveryBanner } from './DeliveryBanner';
import { PauseAdviceBanner } from './PauseAdvice';

/** What this device really holds. */
export function ScheduleStatus(): ReactNode {
  const working = useReminderStore(({ permission, failed }) => permission === 'granted' && !failed);
  const exactUntil = useReminderStore((state) => state.exactUntil);
  const count = useScheduledCount();
  const formatDay = useDayFormat();
  if (!working) return <DeliveryBanner />;

  const limits = [
    notifierHost.kind === 'browser' && 'A browser can alert you only while this tab is open.',
    exactUntil !== null &&
      `Reminders after ${formatDay(exactUntil)} are grouped into summaries for now. They get their own days as you open Spendby.`,
  ].filter(Boolean);
  return (
    <>
      <Banner
        tone={count > 0 ? 'success' : 'brand'}
        message={`${count > 0 ? counted(count, 'reminder is', 'reminders are') : 'No reminders are'} set ${notifierHost.place}`}
        action={{ label: 'Send a test', onPress: sendTestReminder }}
      />
      {limits.length > 0 && (
        <Text variant="detail" color="muted">
          {limits.join(' ')}
        </Text>
      )}
      <PauseAdviceBanner />
    </>
  );
}
