import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import {
  NotificationPermissionBanner,
  ScheduleFailureBanner,
} from '../../components/notification-banners';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { Sheet } from '../../components/sheet';
import { Toggle } from '../../components/toggle';
import type { WaterSettings } from '../../core/water';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useTimeOfDayFormat } from '../../hooks/use-time-of-day-format';
import { isPermissionMissing } from '../../stores/reminders/notification-permission-store';
import { SETTING_NAMES, SettingForm, type SettingName } from './setting-form';

function ReminderNotices(): ReactElement {
  const { t } = useTranslation('water');
  const isInactive = useStoreState('notificationPermission', isPermissionMissing);
  const limit = useStoreState('notificationSchedule', (state) => state.waterReminderLimit);
  if (isInactive) return <NotificationPermissionBanner message={t('permissionMissing')} />;
  return (
    <>
      <ScheduleFailureBanner />
      {limit !== null && <Banner icon="info" message={t('limited', { limit })} />}
    </>
  );
}

export function ReminderSettings({ settings }: { settings: WaterSettings }): ReactElement {
  const { t } = useTranslation('water');
  const { updateSettings } = useStores().water;
  const formatTime = useTimeOfDayFormat();
  const [openSetting, setOpenSetting] = useState<SettingName | null>(null);
  const values = {
    window: t('window', { start: formatTime(settings.start), end: formatTime(settings.end) }),
    interval: t('minutes', { minutes: settings.intervalMin }),
    goal: t('glasses', { count: settings.goal }),
  };

  function submitSettings({ enabled: _enabled, ...changes }: WaterSettings): void {
    void updateSettings(changes);
    setOpenSetting(null);
  }

  return (
    <View className="gap-3">
      {settings.enabled && <ReminderNotices />}
      <RowGroup>
        <Row
          title={t('remindMe')}
          accessory={
            <Toggle
              label={t('remindMe')}
              isOn={settings.enabled}
              onChange={(enabled) => updateSettings({ enabled })}
            />
          }
        />
        {SETTING_NAMES.map((name) => (
          <Row
            key={name}
            title={t(`rows.${name}`)}
            value={values[name]}
            onPress={() => setOpenSetting(name)}
          />
        ))}
      </RowGroup>
      {SETTING_NAMES.map((name) => (
        <Sheet
          key={name}
          isOpen={name === openSetting}
          title={t(`sheets.${name}`)}
          onClose={() => setOpenSetting(null)}
        >
          <SettingForm name={name} settings={settings} onSubmit={submitSettings} />
        </Sheet>
      ))}
    </View>
  );
}
