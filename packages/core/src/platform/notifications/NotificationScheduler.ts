export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface RepeatingTrigger {
  hour: number;
  minute: number;
  /** 1 is Sunday and 7 is Saturday, as on both platforms; null repeats daily. */
  weekday: number | null;
}

export interface NotificationRequest {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: RepeatingTrigger;
}

/** A notification that is shown once. */
export interface Alarm extends Pick<NotificationRequest, 'id' | 'title' | 'body'> {
  timeMs: number;
}

/** The device's local notifications. */
export interface NotificationScheduler {
  /** The system drops requests beyond this count. */
  readonly maxRequestCount: number;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** False while Android may deliver a notification up to an hour late. */
  canScheduleExactly(): boolean;
  openExactAlarmSettings(): void;
  /** Makes `requests` the only repeating notifications. */
  replaceRequests(requests: readonly NotificationRequest[]): Promise<void>;
  /** Does nothing without permission. */
  scheduleAlarm(alarm: Alarm): Promise<void>;
  cancelAlarm(id: string): Promise<void>;
  /** Reports the `path` of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
