import type {
  PhonePlatform,
  PlannedNotification,
} from '../../core/notifications/planned-notification';

export interface NotificationPermission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False on Android until the user allows "Alarms & reminders"; delivery can then be late. */
  allowsExactAlarms: boolean;
}

export interface DeliveredNotification {
  id: string;
  deliveredAtMs: number;
}

export const NOTIFICATION_BUTTONS = ['snooze', 'stop', 'add_glass'] as const;

export interface NotificationEvent extends DeliveredNotification {
  /** "deliver" occurs only while the app is in the foreground. "open" is a tap on the body. */
  action: 'deliver' | 'open' | (typeof NOTIFICATION_BUTTONS)[number];
}

/** The system's local notifications. */
export interface Notifications {
  platform: PhonePlatform;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Returns the notifications that the system is showing. */
  getDelivered(): Promise<DeliveredNotification[]>;
  dismiss(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  clearAll(): Promise<void>;
  /** Also reports the response that launched the app. Returns the unsubscriber. */
  subscribe(listener: (event: NotificationEvent) => void): () => void;
}
