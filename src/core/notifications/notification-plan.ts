import type { Alarm } from '../alarm';
import { formatLocalDate } from '../local-date';
import { getWaterReminderTimes, isWaterGoalMet, type WaterLog, type WaterSettings } from '../water';
import { planAlarms, planContinuations, planSnoozes } from './alarm-plan';
import {
  createPlannedNotification,
  type PhonePlatform,
  type PlannedNotification,
} from './planned-notification';
import { getDailyTriggers, getTriggersAfterToday, thinTimes } from './water-plan';

/** iOS drops pending requests beyond 64 without an error; Android throws beyond 500. */
const REQUEST_LIMITS = {
  ios: { total: 64, alarms: 48 },
  android: { total: 400, alarms: 300 },
};

interface PlanInputs {
  alarms: Alarm[];
  waterSettings: WaterSettings;
  waterLog: WaterLog;
  platform: PhonePlatform;
  nowMs: number;
}

export interface NotificationPlan {
  notifications: PlannedNotification[];
  /** How many water reminders a day fit beside the alarms, or null when all of them do. */
  waterReminderLimit: number | null;
}

/** Returns whether `alarms` leave room for snoozes and some water reminders. */
export function fitsAlarmLimit(alarms: Alarm[], platform: PhonePlatform, nowMs: number): boolean {
  return planAlarms(alarms, nowMs).length <= REQUEST_LIMITS[platform].alarms;
}

/** Returns every local notification that should be pending, alarms first. */
export function planNotifications(inputs: PlanInputs): NotificationPlan {
  const { alarms, waterSettings, waterLog, platform, nowMs } = inputs;
  const requestLimit = REQUEST_LIMITS[platform].total;
  const alarmNotifications = [
    ...planAlarms(alarms, nowMs),
    ...planSnoozes(alarms, nowMs),
    ...(platform === 'ios' ? planContinuations(alarms, nowMs) : []),
  ].slice(0, requestLimit);

  const waterBudget = requestLimit - alarmNotifications.length;
  const allTimes = waterSettings.enabled ? getWaterReminderTimes(waterSettings) : [];
  const times = thinTimes(allTimes, waterBudget);
  const isGoalMet = isWaterGoalMet(waterSettings, waterLog[formatLocalDate(nowMs)] ?? 0);
  const waterTriggers = isGoalMet ? getTriggersAfterToday(times, nowMs) : getDailyTriggers(times);
  const waterNotifications = waterTriggers
    .slice(0, waterBudget)
    .map((trigger) => createPlannedNotification({ kind: 'water' }, trigger));

  return {
    notifications: [...alarmNotifications, ...waterNotifications],
    waterReminderLimit: times.length < allTimes.length ? times.length : null,
  };
}
