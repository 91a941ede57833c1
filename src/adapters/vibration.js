import { Vibration } from 'react-native';

const PATTERN_MS = [0, 600, 200, 600, 200, 600, 200, 600];

export const vibration = {
  start: () => Vibration.vibrate(PATTERN_MS),
  stop: () => Vibration.cancel(),
};
