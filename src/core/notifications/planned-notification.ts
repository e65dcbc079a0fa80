import type { AlarmSoundId } from '../alarm';

export type PhonePlatform = 'ios' | 'android';

/** All but "instant" are local clock times, which follow the phone's time zone. */
export type Trigger =
  | { type: 'daily'; time: string }
  | { type: 'weekly'; weekday: number; time: string }
  | { type: 'once'; date: string; time: string; second: number }
  | { type: 'instant'; timeMs: number };

/** What a local notification is about. */
export type Subject = { kind: 'alarm'; alarmId: string } | { kind: 'water' };

export type NotificationContent =
  { kind: 'alarm'; alarmId: string; soundId: AlarmSoundId; label: string } | { kind: 'water' };

export interface PlannedNotification {
  /** Encodes the subject, since Android's background task receives no parsed `data`. */
  id: string;
  content: NotificationContent;
  trigger: Trigger;
}

const ID_SEPARATOR = '_';

export function createPlannedNotification(
  content: NotificationContent,
  trigger: Trigger,
): PlannedNotification {
  const subjectParts = content.kind === 'alarm' ? [content.kind, content.alarmId] : [content.kind];
  return { id: [...subjectParts, ...Object.values(trigger)].join(ID_SEPARATOR), content, trigger };
}

/** Returns null for an id that no planned notification has, such as that of a push. */
export function parseSubject(notificationId: string): Subject | null {
  const [kind, alarmId] = notificationId.split(ID_SEPARATOR);
  if (kind === 'alarm' && alarmId) return { kind, alarmId };
  return kind === 'water' ? { kind } : null;
}
