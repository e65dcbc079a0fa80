import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { DateTimeSheet } from '../../components/date-time-picker/date-time-sheet';
import { NotificationPermissionBanner } from '../../components/notification-banners';
import { Row } from '../../components/row';
import { RowGroup } from '../../components/row-group';
import { Toggle } from '../../components/toggle';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useTimeOfDayFormat } from '../../hooks/use-time-of-day-format';
import { isPermissionMissing } from '../../stores/reminders/notification-permission-store';

export function DeliverySettings(): ReactElement {
  const { t } = useTranslation('quote');
  const { quote, pushRegistration } = useStores();
  const { enabled, time } = useStoreState('quote', (state) => state.settings);
  const isInactive = useStoreState('notificationPermission', isPermissionMissing);
  const hasSyncFailed = useStoreState('pushRegistration', (state) => state.hasFailed);
  const formatTime = useTimeOfDayFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      {enabled && isInactive && <NotificationPermissionBanner message={t('permissionMissing')} />}
      {hasSyncFailed && (
        <Banner
          icon="upload-cloud"
          message={t('syncFailed')}
          action={{ label: t('sendNow'), onPress: () => pushRegistration.sync() }}
        />
      )}
      <RowGroup>
        <Row
          title={t('sendMe')}
          accessory={
            <Toggle
              label={t('sendMe')}
              isOn={enabled}
              onChange={(isOn) => quote.updateSettings({ enabled: isOn })}
            />
          }
        />
        <Row
          title={t('deliveryTime')}
          value={formatTime(time)}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <DateTimeSheet
        isOpen={isPickerOpen}
        mode="time"
        label={t('deliveryTime')}
        value={time}
        onChange={(nextTime) => quote.updateSettings({ time: nextTime })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
