import { Platform } from 'react-native';
import Sound from 'react-native-sound';

export function createSound() {
  // Before loading, which fixes Android's stream. Both categories pass silent
  // mode, and only a mixing session may start from the background on iOS.
  Sound.setCategory(Platform.OS === 'android' ? 'Alarm' : 'Playback', true);

  let tone = null;
  const load = () =>
    new Promise(resolve => {
      tone = new Sound('alarm.wav', Sound.MAIN_BUNDLE, resolve);
    });
  let loading = load();

  async function play() {
    if (!tone.isLoaded()) {
      await loading;
    }
    if (!tone.isLoaded()) {
      loading = load();
      throw new Error('The alarm tone did not load');
    }
    // Its callback may never come, so nothing waits for the end.
    tone.play();
  }

  return {
    play,
    stop() {
      tone.stop();
    },
  };
}
