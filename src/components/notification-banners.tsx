import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication, useStoreState } from '../hooks/use-application';
import { Banner } from './banner';

/** Says that notifications are off, and leads to where they are turned on. */
export function NotificationPermissionBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation('alarms');
  const { services, stores } = useApplication();
  // The system's settings list no notifications for an app that has never asked.
  const hasAsked = useStoreState('notificationPermission', (state) => state.status === 'denied');
  const action = hasAsked
    ? {
        label: t('notifications.openSettings'),
        onPress: () => services.notifications.openSettings(),
      }
    : { label: t('notifications.allow'), onPress: () => stores.notificationPermission.request() };
  return <Banner icon="bell-off" message={message} action={action} />;
}

export function ScheduleFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['alarms', 'common']);
  const { reconcile } = useApplication().stores.notificationSchedule;
  const hasFailed = useStoreState('notificationSchedule', (state) => state.hasFailed);
  if (!hasFailed) return null;
  return (
    <Banner
      icon="alert-circle"
      isError
      message={t('notifications.scheduleFailed')}
      action={{ label: t('common:retry'), onPress: reconcile }}
    />
  );
}
