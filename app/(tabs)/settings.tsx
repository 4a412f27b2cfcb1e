import type { ReactNode } from 'react';
import { PlanMeter } from '@/components/billing/PlanMeter';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { SecuritySettings } from '@/components/settings/SecuritySettings';
import { SettingsHeader } from '@/components/settings/SettingsHeader';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { useRoomyHeader } from '@/hooks/useTheme';

export default function SettingsScreen(): ReactNode {
  const roomy = useRoomyHeader();
  return (
    <Screen header={<SettingsHeader>{roomy && <PlanMeter />}</SettingsHeader>}>
      {!roomy && (
        <Panel>
          <PlanMeter />
        </Panel>
      )}
      <SyncNotices />
      <ReminderSettings />
      <DataSettings />
      <SecuritySettings />
      <AccountSettings />
    </Screen>
  );
}
