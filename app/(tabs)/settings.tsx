import type { ReactNode } from 'react';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { SecuritySettings } from '@/components/settings/SecuritySettings';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen header={<SettingsHeader />}>
      <SyncNotices />
      <ReminderSettings />
      <DataSettings />
      <SecuritySettings />
      <AccountSettings />
    </Screen>
  );
}
