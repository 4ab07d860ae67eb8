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

/** The device's local notifications. */
export interface NotificationScheduler {
  /** The system drops requests beyond this count. */
  readonly maxRequestCount: number;
  getPermission(): Promise<NotificationPermission>;
  /** `channelName` labels the notifications in Android's settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Makes `requests` the only scheduled notifications. */
  replaceRequests(requests: readonly NotificationRequest[], channelName: string): Promise<void>;
  /** Reports the `path` of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
