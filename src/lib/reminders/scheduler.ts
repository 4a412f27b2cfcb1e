import { createQueue } from '../tasks';
import { dayOf, nextMorningAt, remindersOf } from './mornings';
import type { Notice, Notifier, Permission } from './notifier';
import { noticeIdOn, planReminders, type Plan, type PlanInput } from './plan';
import { APP_TITLE } from './wording';

/** What this device holds: `notices` are only those that the system accepted. */
export type Schedule = Plan & {
  /** Null until the system has answered. */
  permission: Permission | null;
  failed: boolean;
};

export const NO_SCHEDULE: Schedule = { permission: null, notices: [], exactUntil: null, failed: false };

export const TEST_DELAY_SECONDS = 5;
const TEST_ID = 'test';

// Android passes a notification between processes in a buffer of limited size.
const MOST_CARD_IDS = 200;

// A request whose time passes on its way to the system is dropped, with the notification that it was to replace.
const TOO_LATE_TO_REISSUE_MS = 60_000;

function isSame(a: Notice, b: Notice | undefined): boolean {
  return (
    a.fireAt === b?.fireAt &&
    a.title === b.title &&
    a.text === b.text &&
    a.cardIds.join() === b.cardIds.join()
  );
}

/** Its morning has gone by, but it may yet come: Android delivers late, and travel moves the morning. */
function isOnlyLate({ id, cardIds, fireAt }: Notice, { cards, now }: PlanInput): boolean {
  const lastMorning = nextMorningAt(now) - 1;
  if (id !== noticeIdOn(lastMorning) || dayOf(fireAt) < dayOf(now)) return false;
  return cards.some(
    (card) => cardIds.includes(card.id) && remindersOf(card).some(({ day }) => day === lastMorning),
  );
}

/** The only writer of the system's list of notifications. It does one thing at a time. */
export class Scheduler {
  private readonly inTurn = createQueue();
  private waiting: Promise<void> | null = null;
  /** The ids set since the app started. Any other may be listed and yet have lost its alarm. */
  private readonly armed = new Set<string>();
  private permission: Permission | null = null;

  /** `read` gives null while the cards are unknown, which is not the same as none. */
  constructor(
    private readonly notifier: Notifier,
    private readonly read: () => PlanInput | null,
    private readonly onChange: (schedule: Schedule) => void,
  ) {}

  /** Makes the system's list equal the plan. Never rejects: a failure is reported through `onChange`. */
  reconcile(): Promise<void> {
    return (this.waiting ??= this.inTurn(async () => {
      this.waiting = null;
      const outcome = await this.align().catch(() => ({ failed: true }));
      this.onChange({ ...NO_SCHEDULE, ...outcome, permission: this.permission });
    }));
  }

  sendTest(now: () => number): Promise<void> {
    return this.inTurn(() =>
      this.notifier.schedule({
        id: TEST_ID,
        cardIds: [],
        fireAt: now() + TEST_DELAY_SECONDS * 1000,
        title: APP_TITLE,
        text: 'This is a test. Your reminders will arrive like this.',
      }),
    );
  }

  clear(): Promise<void> {
    return this.inTurn(async () => {
      this.armed.clear();
      this.onChange({ ...NO_SCHEDULE, permission: this.permission });
      await this.notifier.clear();
    });
  }

  private async align(): Promise<Partial<Schedule>> {
    this.permission = await this.notifier.permission();
    const input = this.read();
    if (!input) return {};
    const plan = this.permission === 'granted' ? planReminders(input) : NO_SCHEDULE;
    const pending = new Map((await this.notifier.pending()).map((notice) => [notice.id, notice]));

    const planned = new Set([TEST_ID, ...plan.notices.map(({ id }) => id)]);
    const isWanted = (notice: Notice): boolean =>
      this.permission === 'granted' && (planned.has(notice.id) || isOnlyLate(notice, input));
    // Cancelling comes first: a full list on iOS drops what is added, and says nothing.
    const cancelled = await Promise.allSettled(
      [...pending.values()].filter((notice) => !isWanted(notice)).map(({ id }) => this.notifier.cancel(id)),
    );
    const accepted = await Promise.all(
      plan.notices.map((notice) => this.arm(notice, pending.get(notice.id), input.now)),
    );
    return {
      notices: plan.notices.filter((_, index) => accepted[index]),
      exactUntil: plan.exactUntil,
      failed: accepted.includes(false) || cancelled.some(({ status }) => status === 'rejected'),
    };
  }

  private async arm(planned: Notice, listed: Notice | undefined, now: number): Promise<boolean> {
    const notice = { ...planned, cardIds: planned.cardIds.slice(0, MOST_CARD_IDS) };
    const isImminent = notice.fireAt - now < TOO_LATE_TO_REISSUE_MS;
    if ((this.armed.has(notice.id) || isImminent) && isSame(notice, listed)) return true;
    try {
      await this.notifier.schedule(notice);
      this.armed.add(notice.id);
      return true;
    } catch {
      // Android goes on listing a request whose alarm it refused.
      this.armed.delete(notice.id);
      await this.notifier.cancel(notice.id).catch(() => undefined);
      return false;
    }
  }
}
