const IDENTITY_KEY = 'identity.v1';
const INSTALL_ID_NAME = 'install-id';
const RELAY_SECRET_NAME = 'relay-secret';

/** Null until onboarding is done. */
export const readIdentity = async keyValue =>
  JSON.parse(await keyValue.read(IDENTITY_KEY));

export const writeIdentity = (keyValue, identity) =>
  keyValue.write(IDENTITY_KEY, JSON.stringify(identity));

export const readInstallId = keychain => keychain.read(INSTALL_ID_NAME);

export const writeInstallId = (keychain, installId) =>
  keychain.write(INSTALL_ID_NAME, installId);

export const readRelaySecret = keychain => keychain.read(RELAY_SECRET_NAME);

export const writeRelaySecret = (keychain, secret) =>
  keychain.write(RELAY_SECRET_NAME, secret);

export const removeRelaySecret = keychain => keychain.remove(RELAY_SECRET_NAME);
