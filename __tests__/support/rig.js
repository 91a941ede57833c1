import { readFileSync } from 'node:fs';
import { setImmediate as nextTask } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import initSqlJs from 'sql.js';
import { DEV_RELAY_SECRET } from '../../dev/relaySecret.mjs';
import { CONNECT_MS, SIMULATED_DETECTOR } from '../../dev/stand-ins/detector';
import { createPhone } from '../../dev/stand-ins/phone';
import { createServices } from '../../src/application/createServices';
import { inspectStores } from './stores';

export const NOW = '2027-01-07T10:00:00Z';
export const secAt = isoTime => Date.parse(isoTime) / 1000;

export const REPORTING = {
  reportEmail: 'records@example.org',
  relayAddress: 'https://relay.example.org',
  relaySecret: DEV_RELAY_SECRET,
};

const WEARER = {
  userName: 'Sample Wearer',
  affiliation: null,
  reportEmail: null,
  relayAddress: null,
};
const STEP_MS = 500;

const loadingSql = initSqlJs();

afterEach(() => {
  jest.useRealTimers();
});

/** Does something, and lets everything that follows from it without a timer finish. */
export async function settled(work) {
  await act(async () => {
    await work?.();
    await nextTask();
  });
}

/** A relay in memory. `answer` is a status, or a function that gives one. */
function createMemoryRelay() {
  const relay = { requests: [], answer: 200 };
  relay.http = axios.create({
    async adapter(config) {
      relay.requests.push({
        url: config.url,
        headers: config.headers,
        body: JSON.parse(config.data),
      });
      const status =
        typeof relay.answer === 'function'
          ? await relay.answer()
          : relay.answer;
      return { status, config, headers: {} };
    },
  });
  return relay;
}

/**
 * The real services and SQL on a stand-in phone, with time under the test's
 * control. `profile: null` is a fresh install.
 */
export async function startRig({
  now = NOW,
  world = {},
  profile = {},
  http,
  roundTrip,
} = {}) {
  const SQL = await loadingSql;
  jest.useFakeTimers({
    now: Date.parse(now),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });

  const events = [];
  const phone = createPhone({
    SQL,
    roundTrip,
    onEvent: event => events.push({ ...event, atMs: Date.now() }),
  });
  phone.world.update(world);

  const rig = {
    ...inspectStores(phone),
    SQL,
    phone,
    events,
    relay: createMemoryRelay(),
    confirm: jest.fn(async () => true),
    made: kind => events.filter(event => event.kind === kind),
    titlesOf: kind => rig.made(kind).map(({ title }) => title),
    set: patch => settled(() => phone.world.update(patch)),
    dropLink: () => rig.set({ dropCount: phone.world.get().dropCount + 1 }),

    async launch() {
      rig.adapters = {
        ...phone.boot(),
        http: http ?? rig.relay.http,
        dialogs: { confirm: rig.confirm },
        assets: {
          async readReportFont() {
            events.push({ kind: 'font' });
            return new Uint8Array(
              readFileSync('assets/fonts/PretendardJP-Regular.ttf'),
            );
          },
        },
      };
      rig.services = createServices(rig.adapters);
      await settled(rig.services.lifecycle.start);
    },

    async pass(durationSec) {
      for (
        let leftMs = Math.round(durationSec * 1000);
        leftMs > 0;
        leftMs -= STEP_MS
      ) {
        await settled(() =>
          jest.advanceTimersByTime(Math.min(leftMs, STEP_MS)),
        );
      }
    },

    async relaunchAt(isoTime) {
      phone.kill();
      jest.setSystemTime(Date.parse(isoTime));
      await rig.launch();
    },

    saveProfile(patch) {
      const { profile: service, settings } = rig.services;
      return settled(() =>
        service.save({
          ...WEARER,
          ...settings.state.get(),
          ...service.state.get().identity,
          ...patch,
        }),
      );
    },

    /** Returns at the moment the link opens, before its first packet. */
    async connect() {
      await settled(() => rig.services.connection.connect(SIMULATED_DETECTOR));
      await rig.pass(CONNECT_MS / 1000);
    },

    disconnect: () => settled(rig.services.connection.disconnect),
    status: () => rig.services.connection.state.get().status,

    /** Stores one reading as monitoring would. */
    store: ({
      at,
      doseUSv = 1,
      peakUSvH = doseUSv * 360,
      isAlarm = false,
      place = null,
    }) =>
      settled(() =>
        rig.services.recorder.recordReading(
          {
            takenAtSec: secAt(at),
            measuredSec: 10,
            doseNSvHSec: Math.round(doseUSv * 3_600_000),
            peakNSvH: Math.round(peakUSvH * 1000),
            isAlarm,
          },
          {
            detectorId: null,
            savePlaceFor: rig.services.locations.holdPlace(place),
          },
        ),
      ),
  };

  await rig.launch();
  if (profile) {
    await rig.saveProfile(profile);
  }
  return rig;
}

export async function startMonitoring(options) {
  const rig = await startRig(options);
  await rig.connect();
  return rig;
}
