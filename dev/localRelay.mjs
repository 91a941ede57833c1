import { readConfig } from '../relay/config.js';
import { createRelay } from '../relay/server.js';
import { DEV_RELAY_SECRET } from './relaySecret.mjs';

/** The real relay on a free loopback port, with the dev secret. */
export async function startLocalRelay(environment, options) {
  const config = readConfig({
    RELAY_SECRETS: DEV_RELAY_SECRET,
    MAIL_FROM: 'Dosewarden <reports@example.org>',
    ...environment,
  });
  const relay = await createRelay(config, options);
  const address = await relay.listen({ host: '127.0.0.1', port: 0 });
  return { address, close: () => relay.close() };
}
