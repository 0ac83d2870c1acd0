import type { Notice, Notifier, Permission } from '@/services/notifier';

/** Records what is scheduled, and delivers it as the clock moves. */
export class FakeNotifier implements Notifier {
  permission: Permission = 'granted';
  pending: Notice[] = [];
  arrived: Notice[] = [];

  constructor(private readonly now: () => number) {}

  setPermission(permission: Permission): void {
    this.permission = permission;
  }

  deliverDue(): void {
    this.arrived.push(...this.pending.filter(({ fireAt }) => fireAt <= this.now()));
    this.pending = this.pending.filter(({ fireAt }) => fireAt > this.now());
  }

  async schedule(notice: Notice): Promise<void> {
    if (this.permission === 'denied') return;
    const others = this.pending.filter(({ id }) => id !== notice.id);
    this.pending = [...others, notice].sort((a, b) => a.fireAt - b.fireAt);
  }

  async cancel(ids: string[]): Promise<void> {
    this.pending = this.pending.filter(({ id }) => !ids.includes(id));
  }

  pendingIds = async (): Promise<string[]> => this.pending.map(({ id }) => id);
  getPermission = async (): Promise<Permission> => this.permission;
  requestPermission = async (): Promise<Permission> => this.permission;
  openSettings = async (): Promise<void> => this.setPermission('granted');
}
