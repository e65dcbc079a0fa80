import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { deletePushToken, putPushToken, type PushRegistration } from '../../services/api/push-api';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { NotificationPermissionStore } from './notification-permission-store';
import type { QuoteStore } from './quote-store';

/** Holds the JSON of the registration that the server has confirmed. */
const REGISTRATION_KEY = 'pushRegistration';
const UNREGISTERED = JSON.stringify(null);
/** Stored before each request, since one that fails may still have reached the server. */
const UNKNOWN = 'unknown';

interface PushRegistrationState {
  /** Whether the server has yet to learn of a change. */
  hasFailed: boolean;
}

export interface PushRegistrationStore extends ReadonlyStore<PushRegistrationState> {
  /** Sends the server any change of token, time zone, time or on/off. It never rejects. */
  sync(): Promise<void>;
}

interface RegistrationDependencies {
  notificationPermission: NotificationPermissionStore;
  quote: QuoteStore;
}

export async function createPushRegistrationStore(
  { api, database, services, addCleanup }: StoreContext,
  { notificationPermission, quote }: RegistrationDependencies,
): Promise<PushRegistrationStore> {
  const { pushGateway, notifications, getTimeZone } = services;
  const store = createStore<PushRegistrationState>(() => ({ hasFailed: false }));
  const enqueue = pLimit(1);
  // Closing the application aborts a request instead of waiting for the network.
  const abortController = new AbortController();
  const { signal } = abortController;
  let serverState = (await readPreference(database, REGISTRATION_KEY, v.string())) ?? UNREGISTERED;
  let token: string | null = null;

  async function setServerState(state: string): Promise<void> {
    if (signal.aborted) return;
    serverState = state;
    await writePreference(database, REGISTRATION_KEY, state);
  }

  async function getExpectedRegistration(): Promise<PushRegistration | null> {
    const { enabled, time } = quote.getState().settings;
    if (!enabled || notificationPermission.getState().status !== 'granted') return null;
    token ??= await pushGateway.register();
    return { token, platform: notifications.platform, timeZone: getTimeZone(), time };
  }

  async function sendChange(): Promise<void> {
    if (signal.aborted || notificationPermission.getState().status === null) return;
    const registration = await getExpectedRegistration();
    const expectedState = JSON.stringify(registration);
    if (expectedState === serverState) return;
    await setServerState(UNKNOWN);
    await (registration ? putPushToken(api, registration, signal) : deletePushToken(api, signal));
    await setServerState(expectedState);
  }

  function sync(): Promise<void> {
    return enqueue(sendChange).then(
      () => store.setState({ hasFailed: false }),
      () => store.setState({ hasFailed: true }),
    );
  }

  addCleanup(() => abortController.abort());
  addCleanup(quote.subscribe((state, previous) => state.settings !== previous.settings && sync()));
  addCleanup(
    notificationPermission.subscribe(
      (state, previous) => state.status !== previous.status && sync(),
    ),
  );
  addCleanup(
    pushGateway.onTokenChange((nextToken) => {
      token = nextToken;
      void sync();
    }),
  );

  return { ...store, sync };
}
