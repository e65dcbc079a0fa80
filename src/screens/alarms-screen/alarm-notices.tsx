import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import {
  NotificationPermissionBanner,
  ScheduleFailureBanner,
} from '../../components/notification-banners';
import { useApplication, useStoreState } from '../../hooks/use-application';

/** What could keep an alarm from being heard. */
export function AlarmNotices({ isInactive }: { isInactive: boolean }): ReactElement {
  const { t } = useTranslation('alarms');
  const { services, stores } = useApplication();
  const { platform, openExactAlarmSettings } = services.notifications;
  const allowsExactAlarms = useStoreState(
    'notificationPermission',
    (state) => state.allowsExactAlarms,
  );
  const hasSeenNotice = useStoreState('alarms', (state) => state.hasSeenSilentModeNotice);

  if (isInactive) return <NotificationPermissionBanner message={t('permissionMissing')} />;
  return (
    <>
      <ScheduleFailureBanner />
      {!allowsExactAlarms && (
        <Banner
          icon="clock"
          message={t('exactAlarms.message')}
          action={{ label: t('exactAlarms.action'), onPress: () => openExactAlarmSettings() }}
        />
      )}
      {platform === 'ios' && !hasSeenNotice && (
        <Banner
          icon="volume-x"
          message={t('silentMode.message')}
          action={{ label: t('silentMode.action'), onPress: stores.alarms.dismissSilentModeNotice }}
        />
      )}
    </>
  );
}
