import { type ReactNode, useEffect, useMemo } from 'react';
import { Networking, StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { AdVideoProps } from '../../services/ads/AdVideo';

// React Native exports Networking, but its TypeScript declarations omit it.
declare module 'react-native' {
  export const Networking: { clearCookies(callback: () => void): void };
}

function clearCookies(): void {
  Networking.clearCookies(() => {});
}

export function NativeAdVideo({ url, isPaused, isMuted, ...callbacks }: AdVideoProps): ReactNode {
  const source = useMemo(() => ({ uri: url }), [url]);

  // Both native players use the app's cookie store, where a video host could leave an identifier.
  useEffect(() => {
    clearCookies();
    return clearCookies;
  }, []);

  return (
    <Video
      source={source}
      paused={isPaused}
      muted={isMuted}
      resizeMode="contain"
      // iOS would otherwise pause under Control Centre, and the ad would time out as stalled.
      playWhenInactive
      // Leaves the iOS audio session as the chime has set it.
      disableAudioSessionManagement
      onLoad={({ duration }) => callbacks.onLoad(duration)}
      onProgress={({ currentTime }) => callbacks.onProgress(currentTime)}
      onEnd={() => callbacks.onEnd()}
      onError={() => callbacks.onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
