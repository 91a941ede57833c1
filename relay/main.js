import closeWithGrace from 'close-with-grace';
import { readConfig } from './config.js';
import { createRelay } from './server.js';

// Time for a mail that is under way to reach the SMTP server.
const SHUTDOWN_MS = 20_000;

try {
  const config = readConfig(process.env);
  const relay = await createRelay(config, { writeLogLine: console.log });
  closeWithGrace({ delay: SHUTDOWN_MS }, () => relay.close());
  const address = await relay.listen({ host: config.host, port: config.port });
  console.log(`The relay is listening on ${address}`);
} catch (error) {
  console.error(`The relay cannot start.\n${error.message}`);
  process.exitCode = 1;
}
