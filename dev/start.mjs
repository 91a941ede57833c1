// The preview, the relay and an inbox share one process, so Ctrl-C ends them all.
import { createServer } from 'vite';
import { startInbox } from './inbox.mjs';
import { startLocalRelay } from './localRelay.mjs';
import { previewConfig } from './preview/viteConfig.mjs';
import { startFakeRelay } from './relay-fake/server.mjs';

const inbox = await startInbox();
const relay = await startLocalRelay(
  { SMTP_URL: inbox.url },
  { writeLogLine: line => console.log(`relay: ${line}`) },
);
const fakeRelay = await startFakeRelay();

const preview = await createServer(previewConfig({ inbox, relay, fakeRelay }));
await preview.listen();
preview.printUrls();
