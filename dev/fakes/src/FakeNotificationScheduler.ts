import type {
  Alarm,
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
} from '@tarelka/core/platform/notifications/NotificationScheduler';

/** Records what would be scheduled. Its permission dialog always gives `dialogAnswer`. */
export class FakeNotificationScheduler implements NotificationScheduler {
  readonly maxRequestCount = 60;
  readonly alarms = new Map<string, Alarm>();
  requests: readonly NotificationRequest[] = [];
  isExact = true;
  private permission: NotificationPermission = 'undetermined';
  private readonly tapListeners = new Set<(path: string) => void>();

  constructor(private readonly dialogAnswer: 'granted' | 'denied' = 'granted') {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.dialogAnswer;
    return this.permission;
  }

  /** Acts as if the user turned notifications on in the settings. */
  async openSettings(): Promise<void> {
    this.permission = 'granted';
  }

  canScheduleExactly(): boolean {
    return this.isExact;
  }

  openExactAlarmSettings(): void {
    this.isExact = true;
  }

  async replaceRequests(requests: readonly NotificationRequest[]): Promise<void> {
    this.requests = requests;
  }

  async scheduleAlarm(alarm: Alarm): Promise<void> {
    if (this.permission === 'granted') this.alarms.set(alarm.id, alarm);
  }

  async cancelAlarm(id: string): Promise<void> {
    this.alarms.delete(id);
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification(title: string): void {
    const request = this.requests.find((candidate) => candidate.title === title);
    if (!request) throw new Error(`no scheduled notification has the title "${title}"`);
    this.tapListeners.forEach((listener) => listener(request.path));
  }
}
