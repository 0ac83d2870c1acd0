export type Permission = 'granted' | 'denied';

export interface Notice {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  /** The bake's id: the phone groups notices by it. */
  groupId: string;
}

export interface Notifier {
  /** Replaces a pending notice of the same id. Does nothing without permission. */
  schedule(notice: Notice): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  pendingIds(): Promise<string[]>;
  requestPermission(): Promise<Permission>;
  getPermission(): Promise<Permission>;
  openSettings(): Promise<void>;
}
