import pLimit from 'p-limit';
import { DEFAULT_SETTINGS } from '../domain/profile';
import { readSettings, writeSettings } from '../storage/settingsStore';
import { createStore } from './store';

export function createSettings({ keyValue }) {
  const state = createStore(DEFAULT_SETTINGS);
  const inTurn = pLimit(1);

  return {
    state,
    load: async () => state.update(await readSettings(keyValue)),
    save: patch =>
      inTurn(async () => {
        await writeSettings(keyValue, { ...state.get(), ...patch });
        state.update(patch);
      }),
  };
}
