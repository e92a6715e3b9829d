import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/**
 * Serves the output of `npm run export:web` on a free loopback port. Every route gets index.html.
 *
 * @returns {Promise<{ origin: string, close: () => Promise<void> }>}
 */
export async function servePreview() {
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
