import { useState, type ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row, SwitchRow } from '@/components/ui/Row';
import { notifierHost } from '@/device/notifierHost';
import { REMINDER_TIME } from '@/lib/reminders/mornings';
import type { Permission } from '@/lib/reminders/notifier';
import { offsetsText } from '@/lib/reminders/wording';
import { changeDeviceSettings, useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { useReminderStore } from '@/stores/reminderStore';
import { toastFailure } from '@/stores/toastStore';
import { useWalletStore } from '@/stores/walletStore';
import { DefaultOffsetsSheet } from './DefaultOffsetsSheet';
import { DeliveryBanner, manageNotifications, openReminderHelp } from './DeliveryBanner';

const BADGES: Record<Permission, BadgeProps> = {
  granted: { label: 'Allowed', tone: 'success' },
  askable: { label: 'Off', tone: 'neutral' },
  denied: { label: 'Denied', tone: 'danger' },
};

export function ReminderSettings(): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const offsets = useWalletStore((state) => state.preferences.defaultOffsets);
  const permission = useReminderStore((state) => state.permission);
  const discreet = useDeviceSettingsStore((state) => state.discreetReminders);
  return (
    <>
      <SectionLabel>Reminders</SectionLabel>
      <DeliveryBanner />
      <RowPanel>
        <Row
          icon="alarm-outline"
          title="Default reminders"
          subtitle={offsets.length > 0 ? `${offsetsText(offsets)} before, at ${REMINDER_TIME}` : 'None'}
          onPress={() => setChoosing(true)}
        />
        <Row
          icon="notifications-outline"
          title="Notifications"
          subtitle={notifierHost.kind === 'browser' ? 'Only while this tab is open' : 'On this phone'}
          trailing={permission && <Badge {...BADGES[permission]} />}
          onPress={manageNotifications}
        />
        <SwitchRow
          icon="eye-off-outline"
          title="Discreet wording"
          subtitle="Name no retailer or amount"
          on={discreet}
          onChange={(discreetReminders) => changeDeviceSettings({ discreetReminders }).catch(toastFailure)}
        />
        <Row
          icon="help-buoy-outline"
          title="Reminder help"
          subtitle="Why one might not arrive"
          onPress={openReminderHelp}
        />
      </RowPanel>
      <DefaultOffsetsSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  );
}
