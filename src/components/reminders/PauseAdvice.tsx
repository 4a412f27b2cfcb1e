import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { Strong, Text } from '@/components/ui/Text';
import { notifierHost } from '@/device/notifierHost';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { remember, useReminderStore } from '@/stores/reminderStore';
import { openSystemSettings } from './DeliveryBanner';

/** Android does not let the app read this switch or set it, so the user is shown the way. */
export function PauseAdviceSheet({ open, onClose }: Openable): ReactNode {
  function finish(): void {
    remember({ pauseAdviceSeen: true });
    onClose();
  }
  function leadThere(): void {
    finish();
    openSystemSettings();
  }
  return (
    <Sheet open={open} onClose={onClose} title="Keep reminders working" closeLabel="Later">
      <Text color="muted">
        Android pauses an app that is not opened for a few months, and its reminders stop. In Spendby’s app
        info, switch off <Strong>Pause app activity if unused</Strong>. Some phones call it{' '}
        <Strong>Manage app if unused</Strong> or <Strong>Remove permissions</Strong>.
      </Text>
      <Button label="Open app info" onPress={leadThere} />
      <Button variant="link" label="It is already off" onPress={finish} />
    </Sheet>
  );
}

export function PauseAdviceBanner(): ReactNode {
  const [open, setOpen] = useState(false);
  const seen = useDeviceSettingsStore((state) => state.pauseAdviceSeen);
  const holdsReminders = useReminderStore((state) => state.notices.length > 0);
  if (notifierHost.kind !== 'android') return null;
  return (
    <>
      {holdsReminders && !seen && (
        <Banner
          tone="brand"
          message="Android stops the reminders of apps that are rarely opened."
          action={{ label: 'Prevent it', onPress: () => setOpen(true) }}
        />
      )}
      <PauseAdviceSheet open={open} onClose={() => setOpen(false)} />
    </>
  );
}
