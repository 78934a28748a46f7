import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { MediaImage } from '../../components/finds/MediaImage';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import type { Media } from '../../models/Find';
import { formatVideoDuration } from '../../services/finds/findText';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { MediaMessage } from './MediaMessage';

const BACKDROP_BLUR_RADIUS = 24;

interface MediaPageProps {
  media: Media;
  isCurrent: boolean;
}

function VideoPlayback({ media, isCurrent }: MediaPageProps): ReactNode {
  const { files, VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<'stopped' | 'playing' | 'paused' | 'failed'>('stopped');
  const isPlaying = status === 'playing';

  if ((isPlaying || status === 'paused') && !(isCurrent && isFocused && isForeground)) {
    setStatus('stopped');
  }
  if (status === 'failed') {
    return <MediaMessage icon="video-off-outline" text="This video is missing or damaged." />;
  }
  return (
    <>
      {status !== 'stopped' && (
        <VideoPlayer
          uri={files.getUri(media.localUri)}
          isPaused={!isPlaying}
          onEnd={() => setStatus('stopped')}
          onError={() => setStatus('failed')}
        />
      )}
      <Touchable
        label={isPlaying ? 'Pause video' : 'Play video'}
        onPress={() => setStatus(isPlaying ? 'paused' : 'playing')}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.playButton}>
          <Icon name={isPlaying ? 'pause' : 'play'} color="textOnDark" />
          <AppText variant="control" color="textOnDark" isTabular>
            {formatVideoDuration(media.durationSec)}
          </AppText>
        </View>
      </Touchable>
    </>
  );
}

/** Shows the whole picture, on a blurred copy that fills the rest of the page. */
export function MediaPage({ media, isCurrent }: MediaPageProps): ReactNode {
  const { files } = useServices();
  const thumbnailUri = media.thumbnailUri && files.getUri(media.thumbnailUri);
  return (
    <View style={styles.page}>
      <MediaImage uri={thumbnailUri} blurRadius={BACKDROP_BLUR_RADIUS} fallback={null} />
      {media.type === 'photo' ? (
        <MediaImage
          uri={files.getUri(media.localUri)}
          label={`Photo ${media.order + 1} of this find`}
          resizeMode="contain"
          fallback={
            <MediaMessage icon="image-off-outline" text="This photo is missing or damaged." />
          }
        />
      ) : (
        <>
          <MediaImage uri={thumbnailUri} resizeMode="contain" fallback={null} />
          <VideoPlayback media={media} isCurrent={isCurrent} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  playButton: {
    position: 'absolute',
    left: spacing.lg,
    bottom: radii.sheet + spacing.md,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
