import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

import type { Coordinates } from '../core/weather';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceLocation {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, unless the system no longer allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to a coarse position, or to null when the phone has none within 10 s. */
  getCoordinates(): Promise<Coordinates | null>;
}

async function readPosition(): Promise<LocationObject> {
  const recentPosition = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  // Android's settings dialog would open again on every refresh while location is turned off.
  return (
    recentPosition ??
    getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false })
  );
}

export const deviceLocation: DeviceLocation = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  getCoordinates: () =>
    new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      readPosition()
        .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timeout));
    }),
};
