import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../../services/collection/CollectionServices';

export function NativeVideoPlayer({ uri, isPaused, onEnd, onError }: VideoPlayerProps): ReactNode {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      resizeMode="contain"
      // The camera and the chime share the app's audio session, which the player would reconfigure.
      disableAudioSessionManagement
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
