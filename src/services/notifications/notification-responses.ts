import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';

import {
  NOTIFICATION_BUTTONS,
  type DeliveredNotification,
  type NotificationEvent,
} from './notifications';

export function convertNotification({ request, date }: Notification): DeliveredNotification {
  return { id: request.identifier, deliveredAtMs: date };
}

export function convertResponse({
  notification,
  actionIdentifier,
}: NotificationResponse): NotificationEvent {
  const button = NOTIFICATION_BUTTONS.find((identifier) => identifier === actionIdentifier);
  return { ...convertNotification(notification), action: button ?? 'open' };
}

/**
 * Offers each response to `handleResponse`, starting with the one that launched the app.
 * A response for which it returns true is cleared, so that no later subscriber repeats it.
 */
export function subscribeToResponses(
  handleResponse: (response: NotificationResponse) => boolean,
): () => void {
  function offerResponse(response: NotificationResponse | null): void {
    if (response && handleResponse(response)) clearLastNotificationResponse();
  }
  const subscription = addNotificationResponseReceivedListener(offerResponse);
  offerResponse(getLastNotificationResponse());
  return () => subscription.remove();
}
