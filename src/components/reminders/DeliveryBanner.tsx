import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { openAppSettings } from '@/device/appSettings';
import { askForNotifications, reschedule, useReminderStore } from '@/stores/reminderStore';
import { toastFailure } from '@/stores/toastStore';

export function openReminderHelp(): void {
  router.navigate('/settings/reminder-help');
}

export function openSystemSettings(): void {
  if (openAppSettings) openAppSettings().catch(toastFailure);
  else openReminderHelp();
}

/** Asks while the system still will, and otherwise leads to its settings. */
export function manageNotifications(): void {
  if (useReminderStore.getState().permission === 'askable') askForNotifications().catch(toastFailure);
  else openSystemSettings();
}

/** Says so when reminders cannot arrive on this device, with the way to put that right. */
export function DeliveryBanner(): ReactNode {
  const permission = useReminderStore((state) => state.permission);
  const failed = useReminderStore((state) => state.failed);

  if (permission === 'askable' || permission === 'denied') {
    const canLead = permission === 'askable' || openAppSettings !== null;
    const action = {
      label: permission === 'askable' ? 'Turn on' : 'Open settings',
      onPress: manageNotifications,
    };
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are off."
        message={
          canLead
            ? 'No reminder can reach you.'
            : 'Allow them in this site’s settings, beside the address bar, to get reminders.'
        }
        action={canLead ? action : undefined}
      />
    );
  }
  return (
    failed && (
      <Banner
        tone="danger"
        title="Some reminders could not be set."
        message="Your cards are saved, and Spendby keeps trying."
        action={{ label: 'Try again', onPress: reschedule }}
      />
    )
  );
}
