import type { NoticeButton } from '@/lib/notices/buttons';

export type Permission = 'granted' | 'denied';

export interface Notice {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  /** The bake's id: the phone groups notices by it. */
  groupId: string;
  isSilent?: boolean;
  button?: NoticeButton;
}

/** A live countdown among the notifications, on phones that can show one. */
export interface ShadeCountdown extends Pick<Notice, 'title' | 'body' | 'groupId'> {
  endsAt: number;
}

export interface NoticeEvent extends Pick<Notice, 'id' | 'groupId'> {
  /** What the baker pressed. Nothing, when the notice only arrived or was swiped away. */
  pressed?: 'notice' | NoticeButton;
}

/** A setting of the phone that can stop, mute or delay a notice. */
export type Obstacle =
  'permission' | 'sound' | 'channel' | 'exactAlarms' | 'battery' | 'powerManager';

export interface Check {
  obstacle: Obstacle;
  status: 'clear' | 'inTheWay' | 'unknown';
}

export interface Notifier {
  /** How many pending notices the phone holds. It is never given more. */
  capacity: number;
  /** Replaces a pending notice of the same id. Does nothing without permission. */
  schedule(notice: Notice): Promise<void>;
  /** Removes notices, whether pending or delivered. */
  cancel(ids: string[]): Promise<void>;
  pendingIds(): Promise<string[]>;
  deliveredIds(): Promise<string[]>;
  /** Shows just these countdowns, and gathers each bake's delivered notices into a group. */
  arrangeShade(countdowns: ShadeCountdown[]): Promise<void>;
  requestPermission(): Promise<Permission>;
  getPermission(): Promise<Permission>;
  /** Looks at each obstacle that this phone can have, permission aside. */
  runChecks(): Promise<Check[]>;
  openSettings(obstacle: Obstacle): Promise<void>;
  /** To be called once, as the process starts: events also come while no screen is mounted. */
  listen(onEvent: (event: NoticeEvent) => Promise<void>): void;
}
