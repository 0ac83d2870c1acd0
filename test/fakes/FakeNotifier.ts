import type {
  Check,
  Notice,
  NoticeEvent,
  Notifier,
  Obstacle,
  Permission,
  ShadeCountdown,
} from '@/services/notifier';

const OBSTACLES: Obstacle[] = ['channel', 'exactAlarms', 'battery'];

/** Records what is scheduled and delivers it as the clock moves, with a phone's faults. */
export class FakeNotifier implements Notifier {
  capacity = 64;
  permission: Permission = 'granted';
  inTheWay = new Set<Obstacle>();
  /** Android wakes the app for each notice that arrives. iOS doesn't. */
  wakesOnDelivery = false;
  refuses: (notice: Notice) => boolean = () => false;

  /** Every notice that has ever arrived, and those of them that are still showing. */
  arrived: Notice[] = [];
  showing: Notice[] = [];
  countdowns: ShadeCountdown[] = [];
  openedSettings: Obstacle[] = [];
  timesAsked = 0;

  /** In the order they were added. */
  private held: { notice: Notice; hasAlarm: boolean }[] = [];
  private onEvent: (event: NoticeEvent) => Promise<void> = async () => {};

  constructor(private readonly now: () => number) {}

  get pending(): Notice[] {
    const armed = this.held.filter(({ hasAlarm }) => hasAlarm).map(({ notice }) => notice);
    return armed.sort((a, b) => a.fireAt - b.fireAt);
  }

  async deliverDue(): Promise<void> {
    const due = this.pending.filter(({ fireAt }) => fireAt <= this.now());
    this.held = this.held.filter(({ notice }) => !due.includes(notice));
    if (this.permission === 'denied') return;
    this.arrived.push(...due);
    this.showing = [
      ...this.showing.filter(({ id }) => !due.some((next) => next.id === id)),
      ...due,
    ];
    if (this.wakesOnDelivery) for (const notice of due) await this.onEvent(notice);
  }

  /** Clears the alarms, but goes on listing them as pending. */
  forceStop(): void {
    for (const entry of this.held) entry.hasAlarm = false;
    this.showing = [];
  }

  async press({ id, groupId }: Notice, pressed: NoticeEvent['pressed']): Promise<void> {
    this.showing = this.showing.filter((notice) => notice.id !== id);
    await this.onEvent({ id, groupId, pressed });
  }

  async schedule(notice: Notice): Promise<void> {
    if (notice.fireAt <= this.now()) throw new Error('The time must be in the future');
    if (this.refuses(notice)) throw new Error('The alarm service refused');
    if (this.permission === 'denied') return;
    const others = this.held.filter((entry) => entry.notice.id !== notice.id);
    this.held = [...others, { notice, hasAlarm: true }].slice(-this.capacity);
  }

  async cancel(ids: string[]): Promise<void> {
    this.held = this.held.filter(({ notice }) => !ids.includes(notice.id));
    this.showing = this.showing.filter(({ id }) => !ids.includes(id));
  }

  async pendingIds(): Promise<string[]> {
    return this.held.map(({ notice }) => notice.id);
  }

  async deliveredIds(): Promise<string[]> {
    return this.showing.map(({ id }) => id);
  }

  async arrangeShade(countdowns: ShadeCountdown[]): Promise<void> {
    this.countdowns = countdowns;
  }

  async getPermission(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<Permission> {
    this.timesAsked++;
    return this.permission;
  }

  async runChecks(): Promise<Check[]> {
    return OBSTACLES.map((obstacle) => ({
      obstacle,
      status: this.inTheWay.has(obstacle) ? 'inTheWay' : 'clear',
    }));
  }

  async openSettings(obstacle: Obstacle): Promise<void> {
    this.openedSettings.push(obstacle);
  }

  listen(onEvent: (event: NoticeEvent) => Promise<void>): void {
    this.onEvent = onEvent;
  }
}
