import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Whether the wearer can see this screen: it is in front, and so is the app. */
export function useIsShown() {
  const { appState } = useServices();
  const isAppVisible = useSyncExternalStore(
    appState.subscribe,
    appState.isVisible,
  );
  return useIsFocused() && isAppVisible;
}
