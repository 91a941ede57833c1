const SETTINGS_KEY = 'settings.v1';

export const readSettings = async keyValue =>
  JSON.parse(await keyValue.read(SETTINGS_KEY)) ?? {};

export const writeSettings = (keyValue, settings) =>
  keyValue.write(SETTINGS_KEY, JSON.stringify(settings));
