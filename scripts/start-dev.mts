// Starts the dev API and Expo. Ctrl-C, or the exit of either, stops both.
import { concurrently } from 'concurrently';

import { findPython, serverDirectory } from './prerequisites.mts';

const apiPort = process.env.PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const python = findPython();

console.log(`API:             http://localhost:${apiPort}`);
console.log(`Browser preview: http://localhost:${expoPort}`);
console.log("Phone:           open the development build on this computer's network\n");

const { result } = concurrently(
  [
    { name: 'api', command: `"${python}" -m dev`, cwd: serverDirectory, env: { PORT: apiPort } },
    {
      name: 'app',
      command: `npm start --silent --workspace dev -- --port ${expoPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  // Raw output leaves the terminal to Expo, which prints its QR code and reads key commands.
  { killOthersOn: ['failure', 'success'], raw: true },
);
await result.catch(() => process.exit(1));
