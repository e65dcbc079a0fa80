import { useTranslation } from 'react-i18next';

import { getNextRingMs, type Alarm } from '../../core/alarm';
import { MINUTE_MS } from '../../core/local-date';
import { useAlarmText, type AlarmText } from '../../hooks/use-alarm-text';
import { useStoreState } from '../../hooks/use-application';
import { useNow } from '../../hooks/use-now';
import { isPermissionMissing } from '../../stores/reminders/notification-permission-store';

interface AlarmsScreenModel {
  alarms: Alarm[];
  alarmText: AlarmText;
  nowMs: number;
  nextAlarmText: string;
  hasPendingAlarm: boolean;
  isInactive: boolean;
}

export function useAlarmsScreen(): AlarmsScreenModel {
  const { t } = useTranslation('alarms');
  const alarms = useStoreState('alarms', (state) => state.alarms);
  const isInactive = useStoreState('notificationPermission', isPermissionMissing);
  const alarmText = useAlarmText();
  const nowMs = useNow(MINUTE_MS);
  const nextRingMs = getNextRingMs(alarms, nowMs);

  function getNextAlarmText(): string {
    if (nextRingMs === null) return t('noneSet');
    if (isInactive) return t('noneActive');
    return t('timeUntil', { duration: alarmText.formatTimeUntil(nextRingMs, nowMs) });
  }

  return {
    alarms,
    alarmText,
    nowMs,
    isInactive,
    nextAlarmText: getNextAlarmText(),
    hasPendingAlarm: nextRingMs !== null,
  };
}
