import { addNotificationReceivedListener, getLastNotificationResponse } from 'expo-notifications';

import { pushGateway } from '../../../src/services/notifications/push-gateway';
import { createNotification } from '../../support/expo-notifications-mock';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/expo-notifications-mock').createExpoNotificationsMock(),
);

const QUOTE_CONTENT = { body: 'Rest now.', data: { kind: 'quote', date: '2027-01-11' } };

function receivePush(content) {
  const listener = jest.fn();
  pushGateway.onMessage(listener);
  addNotificationReceivedListener.mock.lastCall[0](createNotification('push-id', content));
  return listener;
}

test('register resolves to the raw device token', async () => {
  expect(await pushGateway.register()).toBe('raw-token');
});

test('a quote that arrives in the foreground is reported as not opened', () => {
  expect(receivePush(QUOTE_CONTENT)).toHaveBeenCalledWith({
    date: '2027-01-11',
    text: 'Rest now.',
    isOpened: false,
  });
});

test('a push with an impossible date is ignored', () => {
  expect(receivePush({ data: { kind: 'quote', date: '2027-02-30' } })).not.toHaveBeenCalled();
});

test('a quote that launched the app is reported as opened', () => {
  getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification('push-id', QUOTE_CONTENT),
  });
  const listener = jest.fn();

  pushGateway.onMessage(listener);

  expect(listener).toHaveBeenCalledWith({ date: '2027-01-11', text: 'Rest now.', isOpened: true });
});
