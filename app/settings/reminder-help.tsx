import { useState, type ReactNode } from 'react';
import { CalendarSheet } from '@/components/reminders/CalendarSheet';
import { openSystemSettings } from '@/components/reminders/DeliveryBanner';
import { HELP_TOPICS } from '@/components/reminders/helpTopics';
import { ScheduleStatus } from '@/components/reminders/ScheduleStatus';
import { Header } from '@/components/ui/Header';
import { RowPanel, SectionLabel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { openAppSettings } from '@/device/appSettings';
import { notifierHost } from '@/device/notifierHost';

export default function ReminderHelpScreen(): ReactNode {
  const [sharing, setSharing] = useState(false);
  return (
    <Screen header={<Header title="Reminder help" />}>
      <ScheduleStatus />
      <SectionLabel>Why a reminder might not arrive</SectionLabel>
      <RowPanel>
        {HELP_TOPICS.filter(({ on }) => on.includes(notifierHost.kind)).map(({ icon, title, subtitle }) => (
          <Row key={title} icon={icon} title={title} subtitle={subtitle} />
        ))}
      </RowPanel>
      <SectionLabel>To be sure</SectionLabel>
      <RowPanel>
        {openAppSettings && (
          <Row
            icon="settings-outline"
            title="Open system settings"
            subtitle="What this phone lets Spendby do"
            onPress={openSystemSettings}
          />
        )}
        <Row
          icon="calendar-outline"
          title="Add to calendar"
          subtitle="Alerts that do not depend on Spendby"
          onPress={() => setSharing(true)}
        />
      </RowPanel>
      <CalendarSheet open={sharing} onClose={() => setSharing(false)} />
    </Screen>
  );
}
