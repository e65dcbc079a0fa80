export function createFakeWeatherServices() {
  const deviceLocation = {
    permission: 'undetermined',
    /** What the user answers to the system prompt. */
    promptResult: 'granted',
    coordinates: { lat: 38.722252, lon: -9.139337 },
    getPermission: async () => deviceLocation.permission,
    requestPermission: jest.fn(
      async () => (deviceLocation.permission = deviceLocation.promptResult),
    ),
    getCoordinates: jest.fn(async () => deviceLocation.coordinates),
  };
  return { deviceLocation };
}
