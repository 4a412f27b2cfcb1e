import { NO_SCHEDULE, Scheduler } from '@/lib/reminders/scheduler';
import { FakeNotifier } from './fakeNotifier';
import { planInput } from './remindedCards';

/** The real scheduler over a fake system, with cards and a clock that a test sets. Null cards are a locked vault. */
export class RemindingPhone {
  notifier = new FakeNotifier(() => this.now);
  schedule = NO_SCHEDULE;

  constructor(cards, now, options = {}) {
    this.cards = cards;
    this.now = new Date(now).getTime();
    this.input = () => this.cards && planInput(this.cards, this.now, options);
    this.restart();
  }

  restart() {
    this.scheduler = new Scheduler(this.notifier, this.input, (schedule) => (this.schedule = schedule));
  }

  /** Resolves to the calls that it took. */
  async reconcile() {
    this.notifier.calls = [];
    await this.scheduler.reconcile();
    return this.notifier.calls;
  }

  wait(ms) {
    this.now += ms;
    this.notifier.deliverDue();
  }
}
