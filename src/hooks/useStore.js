import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

const whole = state => state;
const neverChanges = () => () => {};

/** Renders again only when the selected value changes. */
export const useStore = (store, select = whole) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()));

/** The same, but at rest while another screen is in front. */
export function useStoreWhileFocused(store, select = whole) {
  const subscribe = useIsFocused() ? store.subscribe : neverChanges;
  return useSyncExternalStore(subscribe, () => select(store.get()));
}
