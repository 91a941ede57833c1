import axios from 'axios';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import fontUrl from '../../assets/fonts/PretendardJP-Regular.ttf?url';
import { App } from '../../src/App';
import { createServices } from '../../src/application/createServices';
import { createStore } from '../../src/application/store';
import { DEV_RELAY_SECRET } from '../relaySecret.mjs';
import { createPhone } from '../stand-ins/phone';
import { Overlays, dialogs } from './Overlays';
import { Panel } from './Panel';
import { loadStoredFiles, storedMap } from './browserStorage';
import { RELAY_ADDRESS, routeToChosenRelay } from './RelaySection';
import { recordIn } from './SignalsSection';

// A message, unlike a timer, is not slowed down in a hidden tab.
const nextTask = () =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

const SQL = await initSqlJs({ locateFile: () => wasmUrl });
const { files, onWrite, saveAll } = await loadStoredFiles(SQL);
const signals = createStore({ made: [], logged: [] });
const phone = createPhone({
  SQL,
  files,
  onWrite,
  keyValues: storedMap('profile'),
  keychainItems: storedMap('keychain'),
  roundTrip: nextTask,
  onEvent: recordIn(signals),
});
phone.world.update({
  zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

const http = axios.create();
http.interceptors.request.use(routeToChosenRelay);
const adapters = {
  ...phone.boot(),
  dialogs,
  http,
  assets: {
    readReportFont: async () =>
      new Uint8Array(await (await fetch(fontUrl)).arrayBuffer()),
  },
};
const services = createServices(adapters);
await services.lifecycle.start();

// Fills in what a wearer would be given by whoever runs the relay.
if (services.profile.state.get().identity === null) {
  const unsubscribe = services.profile.state.subscribe(({ identity }) => {
    unsubscribe();
    services.profile.save({
      ...services.settings.state.get(),
      ...identity,
      relayAddress: RELAY_ADDRESS,
      relaySecret: DEV_RELAY_SECRET,
    });
  });
}

// As on a phone, a tab that is not in front is taken off the screen.
enableScreens();

createRoot(document.getElementById('phone')).render(
  <>
    <App services={services} />
    <Overlays world={phone.world} />
  </>,
);
createRoot(document.getElementById('panel')).render(
  <Panel
    phone={phone}
    signals={signals}
    storage={{ doseRecord: services.doseRecord, adapters, saveAll }}
  />,
);
