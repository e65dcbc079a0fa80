import { DEFAULT_ALARM_DRAFT } from '../../src/core/alarm';
import { formatLocalDate, formatLocalTime } from '../../src/core/local-date';
import { createFakeServices } from '../fakes/services';
import { setNow } from './clock';
import { launchApplication } from './launch-application';
import { flushPromises } from './wait-until';

/** A Monday. */
export const MONDAY = '2027-01-11';

function formatDateTime(timeMs) {
  return `${formatLocalDate(timeMs)}T${formatLocalTime(timeMs)}`;
}

/** Launches at 06:00 on MONDAY. `notifications` overrides properties of the notification center. */
export async function launchReminders({ notifications: overrides, routes } = {}) {
  setNow(`${MONDAY}T06:00`);
  const services = createFakeServices();
  const notifications = Object.assign(services.notifications, { platform: 'android' }, overrides);
  const application = await launchApplication({ services, routes });
  await flushPromises();

  return {
    ...application,
    notifications,
    async addAlarm(changes) {
      const alarm = await application.stores.alarms.save({ ...DEFAULT_ALARM_DRAFT, ...changes });
      await flushPromises();
      return alarm;
    },
    /** Lets pending work finish, moves the clock and delivers what has come due. */
    async advanceTo(localDateTime) {
      await flushPromises();
      setNow(localDateTime);
      notifications.deliverDue();
      await flushPromises();
    },
    async respond(action) {
      notifications.respond(action);
      await flushPromises();
    },
    async setForeground(isForeground) {
      notifications.isAppVisible = isForeground;
      services.appLifecycle.emit(isForeground);
      await flushPromises();
    },
    getDeliveryTimes: () => notifications.history.map((each) => formatDateTime(each.deliveredAtMs)),
  };
}
