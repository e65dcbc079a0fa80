import { createMemoryNotifications, type MemoryNotifications } from './memory-notifications';

const PERMISSION_KEY = 'notificationPermission';
const CHECK_INTERVAL_MS = 1000;

/** Delivers notifications while the page is open, and keeps the permission across reloads. */
export function createBrowserNotifications(): MemoryNotifications {
  const center = createMemoryNotifications('ios');
  const { requestPermission, schedule } = center;
  const storedStatus = localStorage.getItem(PERMISSION_KEY);
  if (storedStatus === 'granted' || storedStatus === 'denied')
    center.permission.status = storedStatus;
  let interval: ReturnType<typeof setInterval> | undefined;

  center.requestPermission = async () => {
    await requestPermission();
    localStorage.setItem(PERMISSION_KEY, center.permission.status);
  };
  center.schedule = (notification) => {
    interval ??= setInterval(center.deliverDue, CHECK_INTERVAL_MS);
    return schedule(notification);
  };
  return center;
}
