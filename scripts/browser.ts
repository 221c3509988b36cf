import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import which from 'which';
import { inRepo } from './paths';

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};

export const chromiumOptions = () => ({
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
});

/** Serves the built preview on a free loopback port. */
export async function servePreview() {
  const server = createServer(sirv(inRepo('dev/dist'), { etag: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
