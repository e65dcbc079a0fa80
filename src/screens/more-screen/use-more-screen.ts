import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextRingMs } from '../../core/alarm';
import { formatLocalDate, MINUTE_MS } from '../../core/local-date';
import { useStoreState } from '../../hooks/use-application';
import { useClockFormat } from '../../hooks/use-clock-format';
import { useLocalDateFormat } from '../../hooks/use-local-date-format';
import { useNow } from '../../hooks/use-now';
import { useOpenTaskCount } from '../../hooks/use-open-task-count';
import { usePlanLabel } from '../../hooks/use-plan-label';
import { useTemperatureLabel } from '../../hooks/use-temperature-label';
import { useTimeOfDayFormat } from '../../hooks/use-time-of-day-format';
import { useToday } from '../../hooks/use-today';
import { isPermissionMissing } from '../../stores/reminders/notification-permission-store';

const DAY_MS = 24 * 60 * MINUTE_MS;

export type MenuRoute =
  'Alarms' | 'Water' | 'Quote' | 'Weather' | 'Chat' | 'Notes' | 'Account' | 'Privacy';

/** Returns the next alarm's time, with its weekday when it is over a day away. */
function useNextAlarmLabel(): string | null {
  const alarms = useStoreState('alarms', (state) => state.alarms);
  const formatClockTime = useClockFormat();
  const formatWeekday = useLocalDateFormat('shortWeekday');
  const nowMs = useNow(MINUTE_MS);
  const ringMs = useMemo(() => getNextRingMs(alarms, nowMs), [alarms, nowMs]);
  if (ringMs === null) return null;
  const time = formatClockTime(ringMs);
  return ringMs - nowMs > DAY_MS ? `${formatWeekday(formatLocalDate(ringMs))} ${time}` : time;
}

/** Returns the live value of each row. */
export function useMoreScreen(): Record<MenuRoute, string | null> {
  const { t } = useTranslation('more');
  const formatTime = useTimeOfDayFormat();
  const today = useToday();
  const isInactive = useStoreState('notificationPermission', isPermissionMissing);
  const glassCount = useStoreState('water', (state) => state.log[today] ?? 0);
  const goal = useStoreState('water', (state) => state.settings.goal);
  const taskCount = useOpenTaskCount();
  const quoteSettings = useStoreState('quote', (state) => state.settings);

  function getScheduleLabel(time: string | null): string {
    if (time === null) return t('off');
    return isInactive ? t('inactive') : time;
  }

  return {
    Alarms: getScheduleLabel(useNextAlarmLabel()),
    Water: t('waterProgress', { glassCount, goal }),
    Quote: getScheduleLabel(quoteSettings.enabled ? formatTime(quoteSettings.time) : null),
    Weather: useTemperatureLabel(),
    Chat: null,
    Notes: taskCount > 0 ? t('openTasks', { taskCount }) : null,
    Account: usePlanLabel(),
    Privacy: null,
  };
}
