import { AppState } from 'react-native';

// On iOS an app is 'inactive' behind a system dialog, and still on screen.
const isOnScreen = state => state === 'active' || state === 'inactive';

export const appState = {
  isVisible: () => isOnScreen(AppState.currentState),
  subscribe(listener) {
    let wasVisible = appState.isVisible();
    const subscription = AppState.addEventListener('change', state => {
      if (isOnScreen(state) !== wasVisible) {
        wasVisible = !wasVisible;
        listener();
      }
    });
    return () => subscription.remove();
  },
};
