import type { IconName } from '@/components/ui/Icon';
import type { NotifierHost } from '@/lib/reminders/notifier';

type Topic = { on: NotifierHost['kind'][]; icon: IconName; title: string; subtitle: string };

export const HELP_TOPICS: Topic[] = [
  {
    on: ['browser'],
    icon: 'browsers-outline',
    title: 'This tab was closed',
    subtitle:
      'A browser can alert you only while Spendby is open and unlocked, and most browsers on phones not at all. Use the phone app, or add your reminders to a calendar.',
  },
  {
    on: ['browser'],
    icon: 'notifications-off-outline',
    title: 'The browser blocks notifications',
    subtitle: 'Open this site’s settings, beside the address bar, and allow notifications.',
  },
  {
    on: ['android'],
    icon: 'pause-circle-outline',
    title: 'Spendby was not opened for months',
    subtitle:
      'Android then pauses it. Switch off “Pause app activity if unused” in Spendby’s app info. After 60 days without a visit, Spendby also asks you to open it.',
  },
  {
    on: ['android'],
    icon: 'battery-half-outline',
    title: 'Battery saving held it back',
    subtitle:
      'Reminders come around 09:00: up to an hour later, or more in battery saver. Set Spendby’s battery use to “Unrestricted”, and take it off any list of sleeping apps.',
  },
  {
    on: ['android'],
    icon: 'stop-circle-outline',
    title: 'Spendby was force-stopped',
    subtitle: 'That cancels its reminders, and some cleaner apps do it. Opening Spendby sets them all again.',
  },
  {
    on: ['android'],
    icon: 'power-outline',
    title: 'The phone was off at 09:00',
    subtitle:
      'Reminders survive a restart, but Android drops one that falls due while the phone is off. Choose several for each card. The wallet also shows the card under Attention.',
  },
  {
    on: ['ios'],
    icon: 'cloud-download-outline',
    title: 'Spendby was offloaded',
    subtitle:
      '“Offload Unused Apps” can remove an app that you rarely open, and its reminders may go with it. Download and open Spendby to set them again.',
  },
  {
    on: ['ios', 'android', 'browser'],
    icon: 'moon-outline',
    title: 'It arrived silently',
    subtitle: 'Do Not Disturb, a Focus or a notification summary can hide it. Let Spendby through them.',
  },
  {
    on: ['ios', 'android', 'browser'],
    icon: 'phone-portrait-outline',
    title: 'The card was added on another phone',
    subtitle:
      'Each device sets its own reminders, and learns of changes only when you open Spendby on it. Signing out removes them.',
  },
  {
    on: ['ios', 'android'],
    icon: 'airplane-outline',
    title: 'You changed time zone',
    subtitle: 'Reminders keep the old zone’s 09:00 until you close Spendby fully and open it again.',
  },
  {
    on: ['ios', 'android', 'browser'],
    icon: 'albums-outline',
    title: 'It came together with others',
    subtitle:
      'Cards due on one morning share a notification. Only about 60 can wait at a time, so in a large wallet far-off cards share summaries until you open Spendby nearer the day.',
  },
];
