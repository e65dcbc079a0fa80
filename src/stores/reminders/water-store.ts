import { createStore } from 'zustand/vanilla';

import { addLocalDays, formatLocalDate } from '../../core/local-date';
import {
  DEFAULT_WATER_SETTINGS,
  MAX_GLASS_COUNT,
  WATER_HISTORY_DAY_COUNT,
  waterSettingsSchema,
  type WaterLog,
  type WaterSettings,
} from '../../core/water';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import { selectWaterLog, upsertGlassCount } from '../../services/database/queries/water-log';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { NotificationPermissionStore } from './notification-permission-store';
import { createTaskQueue } from './task-queue';

const SETTINGS_KEY = 'waterSettings';

interface WaterState {
  settings: WaterSettings;
  /** The recent days only. */
  log: WaterLog;
}

export interface WaterStore extends ReadonlyStore<WaterState> {
  updateSettings(changes: Partial<WaterSettings>): Promise<void>;
  addGlass(): Promise<void>;
  removeGlass(): Promise<void>;
}

export async function createWaterStore(
  context: StoreContext,
  permission: NotificationPermissionStore,
): Promise<WaterStore> {
  const { database, trySave } = context;
  const enqueue = createTaskQueue(context);
  const storedSettings = await readPreference(database, SETTINGS_KEY, waterSettingsSchema);
  const firstDate = addLocalDays(formatLocalDate(Date.now()), -WATER_HISTORY_DAY_COUNT);
  const log = await selectWaterLog(database, firstDate);
  const store = createStore<WaterState>(() => ({
    settings: storedSettings ?? DEFAULT_WATER_SETTINGS,
    log,
  }));

  async function changeGlassCount(difference: number): Promise<void> {
    const today = formatLocalDate(Date.now());
    const glassCount = (store.getState().log[today] ?? 0) + difference;
    if (glassCount < 0 || glassCount > MAX_GLASS_COUNT) return;
    if (!(await trySave(upsertGlassCount(database, today, glassCount)))) return;
    store.setState((state) => ({ log: { ...state.log, [today]: glassCount } }));
  }

  return {
    ...store,
    updateSettings: (changes) =>
      enqueue(async () => {
        const settings = { ...store.getState().settings, ...changes };
        if (!(await trySave(writePreference(database, SETTINGS_KEY, settings)))) return;
        store.setState({ settings });
        if (changes.enabled) void permission.request();
      }),
    addGlass: () => enqueue(() => changeGlassCount(1)),
    removeGlass: () => enqueue(() => changeGlassCount(-1)),
  };
}
