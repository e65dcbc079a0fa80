import * as v from 'valibot';

import { addLocalMinutes, getMinuteOfDay, localTimeSchema, MINUTES_PER_DAY } from './local-date';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const WATER_INTERVAL_RANGE: NumberRange = { min: 30, max: 240, step: 15 };
export const WATER_GOAL_RANGE: NumberRange = { min: 1, max: 20, step: 1 };
export const MAX_GLASS_COUNT = 99;
export const WATER_HISTORY_DAY_COUNT = 7;

function createRangeSchema({ min, max }: NumberRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const waterSettingsSchema = v.object({
  enabled: v.boolean(),
  start: localTimeSchema,
  /** An end before the start lies on the next day. */
  end: localTimeSchema,
  intervalMin: createRangeSchema(WATER_INTERVAL_RANGE),
  goal: createRangeSchema(WATER_GOAL_RANGE),
});

export type WaterSettings = v.InferOutput<typeof waterSettingsSchema>;

/** The number of glasses by local date. */
export type WaterLog = Partial<Record<string, number>>;

export const DEFAULT_WATER_SETTINGS: WaterSettings = {
  enabled: false,
  start: '09:00',
  end: '21:00',
  intervalMin: 60,
  goal: 8,
};

/** Returns the "HH:mm" reminder times from `start` up to and including `end`. */
export function getWaterReminderTimes({ start, end, intervalMin }: WaterSettings): string[] {
  const windowMin =
    (getMinuteOfDay(end) - getMinuteOfDay(start) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const length = Math.floor(windowMin / intervalMin) + 1;
  return Array.from({ length }, (_, index) => addLocalMinutes(start, index * intervalMin));
}

export function isWaterGoalMet({ goal }: WaterSettings, glassCount: number): boolean {
  return glassCount >= goal;
}
