import type { ReactNode } from 'react';
import { RemindersTab } from '@/components/reminders/RemindersTab';
import { useShownCards } from '@/hooks/useShownCards';
import { useReminderStore } from '@/stores/reminderStore';

export default function RemindersScreen(): ReactNode {
  const cards = useShownCards();
  const announcedIds = useReminderStore((state) => state.announcedIds);
  // A tapped notification starts the tab afresh, at the top of its agenda.
  return <RemindersTab key={announcedIds.join()} cards={cards} announcedIds={announcedIds} />;
}
