import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Exports and serves the browser preview, unless PREVIEW_URL names one that is running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;
  execFileSync('npm', ['run', '--silent', 'export:preview'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv('dev/dist', { dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close().closeAllConnections();
}
