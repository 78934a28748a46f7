import { Platform } from 'react-native';
import { type HapticEvent, triggerPattern } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { Alerts } from '../../services/scan/ScanServices';

const CHIME_FILE_NAME = 'chime.wav';

/** Two full-strength pulses, since a tap is too faint to feel through a waterproof pouch. */
const VIBRATION_PATTERN: HapticEvent[] = [
  { type: 'continuous', time: 0, duration: 120, intensity: 1, sharpness: 0.6 },
  { type: 'continuous', time: 200, duration: 120, intensity: 1, sharpness: 0.6 },
];

export const nativeAlerts: Alerts = {
  vibrate() {
    // Android would otherwise skip the vibration whenever the ringer is silent.
    triggerPattern(VIBRATION_PATTERN, {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    });
  },

  prepareChime() {
    if (Platform.OS === 'ios') {
      // Ambient always mixes. With `mixWithOthers` the library also passes a Bluetooth option
      // that only recording categories accept, and the whole call fails.
      Sound.setCategory('Ambient', false);
    } else {
      // Without `mixWithOthers` the library takes the audio focus, which stops music.
      Sound.setCategory('Playback', true);
    }
  },

  playChime() {
    // On iOS the library replays a retained player at every change of audio route, so each
    // chime has a player of its own.
    const sound = new Sound(CHIME_FILE_NAME, Sound.MAIN_BUNDLE, () =>
      sound.play(() => sound.release()),
    );
  },
};
