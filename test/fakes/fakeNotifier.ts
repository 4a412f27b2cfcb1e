import type { Notice, Notifier, Permission } from '@/lib/reminders/notifier';

const SYSTEM_LIMIT = 64;

/** A phone's notification centre with the faults of both platforms. It records every call that changes it. */
export class FakeNotifier implements Notifier {
  state: Permission = 'granted';
  /** What the user will answer when asked. */
  answer: Permission = 'granted';
  /** Requests that the system turns down, yet lists, as Android does. */
  refuses: (notice: Notice) => boolean = () => false;
  calls: string[] = [];
  delivered: Notice[] = [];

  private readonly listed = new Map<string, Notice>();
  private readonly alarms = new Set<string>();
  private listener: ((notice: Notice) => void) | null = null;
  private launchTap: Notice | null = null;

  constructor(private readonly now: () => number = () => Date.now()) {}

  async schedule(notice: Notice): Promise<void> {
    this.calls.push(`schedule ${notice.id}`);
    if (notice.fireAt <= this.now()) throw new Error('The date has passed.');
    if (this.listed.size >= SYSTEM_LIMIT && !this.listed.has(notice.id)) return;
    this.listed.set(notice.id, notice);
    this.alarms.delete(notice.id);
    if (this.refuses(notice)) throw new Error('The alarm was refused.');
    this.alarms.add(notice.id);
  }

  async cancel(id: string): Promise<void> {
    this.calls.push(`cancel ${id}`);
    this.forget(id);
  }

  async permission(): Promise<Permission> {
    return this.state;
  }

  async askPermission(): Promise<void> {
    this.calls.push('ask');
    if (this.state === 'askable') this.state = this.answer;
  }

  async pending(): Promise<Notice[]> {
    return this.inOrder();
  }

  async clear(): Promise<void> {
    this.calls.push('clear');
    this.listed.clear();
    this.alarms.clear();
    this.delivered = [];
  }

  onTap(listener: (notice: Notice) => void): () => void {
    this.listener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => (this.listener = null);
  }

  /** What will really fire, soonest first. */
  get armed(): Notice[] {
    return this.inOrder().filter(({ id }) => this.alarms.has(id));
  }

  deliverDue(): void {
    const due = this.armed.filter(({ fireAt }) => fireAt <= this.now());
    due.forEach(({ id }) => this.forget(id));
    this.delivered.push(...due);
  }

  /** As a force-stop does on Android. */
  loseAlarms(): void {
    this.alarms.clear();
  }

  /** While the app is not running, this is the tap that starts it. */
  tap(notice: Notice): void {
    if (this.listener) this.listener(notice);
    else this.launchTap = notice;
  }

  private inOrder(): Notice[] {
    return [...this.listed.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  private forget(id: string): void {
    this.listed.delete(id);
    this.alarms.delete(id);
  }
}
