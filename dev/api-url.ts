import Constants from 'expo-constants';

const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8000';

/**
 * Returns the dev API's address: the host that served the bundle, on the API port.
 * In the browser, the `apiUrl` query parameter overrides it.
 */
export function getDevApiUrl(isBrowser: boolean): string {
  if (isBrowser) {
    const { hostname, search } = window.location;
    return new URLSearchParams(search).get('apiUrl') ?? `http://${hostname}:${apiPort}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${apiPort}`;
}
