import { AppState, BackHandler } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Lifecycle } from '../../services/platform/Lifecycle';

// iOS reports "inactive" under system prompts and Control Centre. That counts as foreground.
const isForeground = (): boolean => AppState.currentState !== 'background';

export const nativeLifecycle: Lifecycle = {
  isForeground,

  subscribeToForeground(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isNowForeground = state !== 'background';
      if (isNowForeground !== wasForeground) {
        wasForeground = isNowForeground;
        listener(isNowForeground);
      }
    });
    return () => subscription.remove();
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  hideSplashScreen() {
    BootSplash.hide({ fade: true });
  },
};
