import pLimit from 'p-limit';
import { activeConsent } from '../domain/profile';
import { toSec } from '../domain/time';
import {
  readIdentity,
  readInstallId,
  readRelaySecret,
  removeRelaySecret,
  writeIdentity,
  writeInstallId,
  writeRelaySecret,
} from '../storage/identityStore';
import { createStore } from './store';

/** Who the wearer is and where reports go. It never sees a location. */
export function createProfile({
  keyValue,
  keychain,
  random,
  clock,
  settings,
  readRecordEndSec,
  log,
}) {
  const state = createStore({ identity: null });
  const inTurn = pLimit(1);

  async function setIdentity(identity) {
    // Consent that has lapsed is dropped, so the old address cannot revive it.
    const kept = { ...identity, locationConsent: activeConsent(identity) };
    await writeIdentity(keyValue, kept);
    state.update({ identity: kept });
  }

  async function newInstallId() {
    const installId = random.uuid();
    await writeInstallId(keychain, installId);
    return installId;
  }

  async function saveSecrets({ relayAddress, relaySecret }) {
    const { identity } = state.get();
    if (identity === null) {
      // The iOS keychain outlives a reinstall. A broken one must not keep the
      // wearer from monitoring.
      await log.guard('secrets-failed', async () => {
        await removeRelaySecret(keychain);
        await newInstallId();
      });
    }
    if (relaySecret) {
      await writeRelaySecret(keychain, relaySecret);
    } else if (identity?.relayAddress && !relayAddress) {
      await removeRelaySecret(keychain);
    }
  }

  function saveSettings({
    annualAllowanceMSv,
    alarmSound,
    storeIntervalSec,
    reportFrequency,
  }) {
    const saved = settings.state.get();
    return settings.save({
      annualAllowanceMSv,
      alarmSound,
      storeIntervalSec,
      reportFrequency,
      frequencyChosenAtSec:
        reportFrequency === saved.reportFrequency
          ? saved.frequencyChosenAtSec
          : toSec(clock.nowMs()),
    });
  }

  async function save(form) {
    const { userName, affiliation, reportEmail, relayAddress } = form;
    await saveSecrets(form);
    await saveSettings(form);
    await setIdentity({
      ...state.get().identity,
      userName,
      affiliation,
      reportEmail,
      relayAddress,
    });
  }

  const setConsent = locationConsent =>
    setIdentity({ ...state.get().identity, locationConsent });

  /** For the recipient and relay that the wearer was shown, and no others. */
  async function giveLocationConsent({ reportEmail, relayAddress }) {
    // After the clock was set back, earlier readings can bear later times.
    const givenAtSec = Math.max(toSec(clock.nowMs()), await readRecordEndSec());
    await setConsent({ reportEmail, relayAddress, givenAtSec });
  }

  const readSender = async () => ({
    identity: state.get().identity,
    secret: await readRelaySecret(keychain),
    installId: (await readInstallId(keychain)) ?? (await newInstallId()),
  });

  return {
    state,
    load: async () => state.update({ identity: await readIdentity(keyValue) }),
    save: form => inTurn(save, form),
    giveLocationConsent: route => inTurn(giveLocationConsent, route),
    withdrawLocationConsent: () => inTurn(setConsent, null),
    readSender: () => inTurn(readSender),
  };
}
