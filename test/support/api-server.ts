import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { addTestCleanup } from './cleanups';

/**
 * Starts a scripted API on loopback. `routes` maps "METHOD /path" to a function from the request
 * to `{ status?, body? }`, and may be changed later. Any other request gets its socket closed.
 */
export async function startApiServer(routes = {}) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://127.0.0.1');
    const bodyText = await text(incoming);
    const request = {
      route: `${incoming.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    requests.push(request);
    if (!routes[request.route]) return incoming.socket.destroy();
    const { status = 200, body } = await routes[request.route](request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addTestCleanup(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, routes, requests };
}
