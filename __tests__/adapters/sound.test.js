import { NativeModules, Platform } from 'react-native';
import { createSound } from '../../src/adapters/sound';

jest.mock('react-native-sound', () => {
  require('react-native').NativeModules.RNSound = {
    addListener() {},
    removeListeners() {},
    getDirectories: () => ({}),
    setCategory: jest.fn(),
    prepare: jest.fn(),
    play: jest.fn(),
  };
  return jest.requireActual('react-native-sound');
});

const { RNSound: native } = NativeModules;
const finishLoading = error => native.prepare.mock.lastCall[3](error, {});

beforeEach(() => jest.clearAllMocks());

it.each([
  ['android', 'Alarm'],
  ['ios', 'Playback'],
])('on %s chooses %s, mixing, before it loads the tone', (os, category) => {
  Platform.OS = os;
  createSound();
  expect(native.setCategory).toHaveBeenCalledWith(category, true);
  expect(native.setCategory.mock.invocationCallOrder[0]).toBeLessThan(
    native.prepare.mock.invocationCallOrder[0],
  );
});

it('plays a loaded tone without waiting', () => {
  const sound = createSound();
  finishLoading(null);
  sound.play();
  expect(native.play).toHaveBeenCalledTimes(1);
});

it('plays an alarm that came while the tone was loading', async () => {
  const playing = createSound().play();
  finishLoading(null);
  await playing;
  expect(native.play).toHaveBeenCalledTimes(1);
});

it('reports a tone that did not load, and loads it again', async () => {
  const sound = createSound();
  finishLoading({ message: 'resource not found' });
  await expect(sound.play()).rejects.toThrow('did not load');
  expect(native.prepare).toHaveBeenCalledTimes(2);
});
