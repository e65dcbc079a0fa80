import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { deviceLocation } from '../../src/services/device-location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 38.7, longitude: -9.1 } };

beforeEach(() => {
  getCurrentPositionAsync.mockReset();
  getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a recent position is used without a new measurement', async () => {
  getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await deviceLocation.getCoordinates()).toEqual({ lat: 38.7, lon: -9.1 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a new position is requested with low accuracy', async () => {
  getCurrentPositionAsync.mockResolvedValue(POSITION);

  await deviceLocation.getCoordinates();

  expect(getCurrentPositionAsync.mock.calls[0][0].accuracy).toBe(Accuracy.Low);
});

test('the result is null when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled.'));

  expect(await deviceLocation.getCoordinates()).toBeNull();
});

test('the result is null after 10 s without a position', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const coordinates = deviceLocation.getCoordinates();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await coordinates).toBeNull();
});
