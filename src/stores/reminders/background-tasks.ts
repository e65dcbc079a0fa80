import { refreshReminders } from '.';
import type { Services } from '../../services/services';
import type { Launcher } from '../launcher';

/** Runs once while the entry module loads, also when the system starts the app without a screen. */
export function defineBackgroundTasks(services: Services, launcher: Launcher): void {
  services.registerBackgroundHandlers({
    async refreshReminders() {
      const { stores } = await launcher.getApplication();
      await refreshReminders(stores);
    },
    async handleNotificationEvent(event) {
      const { stores } = await launcher.getApplication();
      await stores.notificationPermission.refresh();
      await stores.notificationEvents.handle(event);
      // The listener may have handled the event first, before the permission was known.
      await stores.notificationSchedule.reconcile();
    },
  });
}
