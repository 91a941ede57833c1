import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { appState } from './src/adapters/appState';
import { assets } from './src/adapters/assets';
import { registerBackgroundWake } from './src/adapters/backgroundFetch';
import { clock } from './src/adapters/clock';
import { databases } from './src/adapters/databases';
import { createDetectorLink } from './src/adapters/detectorLink';
import { dialogs } from './src/adapters/dialogs';
import { createForegroundService } from './src/adapters/foregroundService';
import { createGps } from './src/adapters/gps';
import { http } from './src/adapters/http';
import { keychain } from './src/adapters/keychain';
import { keyValue } from './src/adapters/keyValue';
import { createNetwork } from './src/adapters/network';
import { notifications } from './src/adapters/notifications';
import { permissions } from './src/adapters/permissions';
import { random } from './src/adapters/random';
import { createSound } from './src/adapters/sound';
import { writeLogLine } from './src/adapters/systemLog';
import { catchUncaughtErrors } from './src/adapters/uncaughtErrors';
import { vibration } from './src/adapters/vibration';
import { createServices } from './src/application/createServices';

const services = createServices({
  appState,
  assets,
  clock,
  databases,
  detector: createDetectorLink(),
  dialogs,
  foregroundService: createForegroundService(),
  gps: createGps(),
  http,
  keychain,
  keyValue,
  network: createNetwork(),
  notifications,
  permissions,
  random,
  sound: createSound(),
  vibration,
  writeLogLine,
});

// Here and not in a component: the phone can start the app with no screen.
services.lifecycle.start();
services.log.guard('background-fetch-unavailable', () =>
  registerBackgroundWake(services.lifecycle.wake),
);

const Root = () => <App services={services} />;
AppRegistry.registerComponent(appName, () => Root);

catchUncaughtErrors(error => services.log.note('uncaught-error', error));
