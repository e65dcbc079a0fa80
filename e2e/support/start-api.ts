import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { findPython, serverDirectory } from '../../scripts/prerequisites.mts';

/** Starts the real dev API on a free port and a temporary PostgreSQL database. */
export async function startApi(environment = {}) {
  const child = spawn(findPython(), ['-m', 'dev.temporary'], {
    cwd: serverDirectory,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      AUTH_RESEND_INTERVAL_SEC: '0',
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'close');

  const url = await new Promise((resolve, reject) => {
    let lastLine = '';
    createInterface(child.stderr).on('line', (line) => {
      lastLine = line;
      const match = /running on (http:\S+)/.exec(line);
      if (match) resolve(match[1]);
    });
    exit.then(() => reject(new Error(`The API exited: ${lastLine}`)));
  });

  async function stop() {
    child.kill('SIGINT');
    await exit;
  }

  return { url, stop };
}
