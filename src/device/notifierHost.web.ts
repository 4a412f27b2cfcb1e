import type { NotifierHost } from '@/lib/reminders/notifier';

export const notifierHost: NotifierHost = {
  kind: 'browser',
  place: 'in this browser',
  onPermissionChange(listener) {
    const watch = new AbortController();
    navigator.permissions
      ?.query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', listener, { signal: watch.signal }))
      .catch(() => undefined);
    return () => watch.abort();
  },
};
