import {
  addNotificationReceivedListener,
  addPushTokenListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
  type Notification,
} from 'expo-notifications';
import * as v from 'valibot';

import { localDateSchema } from '../../core/local-date';
import { subscribeToResponses } from './notification-responses';

export interface PushMessage {
  date: string;
  /** Null when the system did not hand the text back, as Android may not after a tap. */
  text: string | null;
  /** True when the user tapped it; false when it arrived with the app in the foreground. */
  isOpened: boolean;
}

/** The daily quote's way from APNs or FCM to the app. Each `on` method returns its unsubscriber. */
export interface PushGateway {
  /** Resolves to the device's raw APNs or FCM token. */
  register(): Promise<string>;
  /** Invalidates the token. On Android it rejects without a connection. */
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): () => void;
  onTokenChange(listener: (token: string) => void): () => void;
}

const quoteDataSchema = v.object({ kind: v.literal('quote'), date: localDateSchema });

export const pushGateway: PushGateway = {
  register: async () => (await getDevicePushTokenAsync()).data,
  unregister: unregisterForNotificationsAsync,

  onMessage(listener) {
    function handleNotification({ request }: Notification, isOpened: boolean): boolean {
      const { data, body } = request.content;
      const isQuote = v.is(quoteDataSchema, data);
      if (isQuote) listener({ date: data.date, text: body || null, isOpened });
      return isQuote;
    }

    const subscription = addNotificationReceivedListener((notification) =>
      handleNotification(notification, false),
    );
    const unsubscribe = subscribeToResponses(({ notification }) =>
      handleNotification(notification, true),
    );
    return () => {
      subscription.remove();
      unsubscribe();
    };
  },

  onTokenChange(listener) {
    const subscription = addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },
};
