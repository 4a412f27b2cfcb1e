/** `askable`: not allowed yet, but the system will still put the question. `denied`: only its settings can help. */
export type Permission = 'granted' | 'askable' | 'denied';

/** One local notification. Scheduling an id again replaces what it held. */
export type Notice = { id: string; cardIds: string[]; fireAt: number; title: string; text: string };

/** The system's local notifications. */
export type Notifier = {
  schedule(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** What the system lists as waiting. On Android the list can outlive its alarms. */
  pending(): Promise<Notice[]>;
  /** Cancels what is waiting and takes away what is showing. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. The system may report one tap twice. */
  onTap(listener: (notice: Notice) => void): () => void;
};

/** The system on which a notifier runs. */
export type NotifierHost = {
  kind: 'ios' | 'android' | 'browser';
  /** Ends a sentence such as "3 reminders are set…". */
  place: string;
  onPermissionChange(listener: () => void): () => void;
};
