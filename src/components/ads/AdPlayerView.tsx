import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import type { AdPlayback } from '../../services/ads/AdPlayback';
import type { AdVideoProps } from '../../services/ads/AdVideo';
import { AD_UNLOCK_MINUTES } from '../../services/entitlement/entitlementRules';
import { formatTimer } from '../../services/formatting/formatDuration';
import { colors, radii, spacing } from '../../styles';
import { SECOND_MS } from '../../utils/time';
import { AppText, IconButton } from '../common';

interface AdPlayerViewProps {
  playback: AdPlayback;
  Video: ComponentType<AdVideoProps>;
}

/** Covers its parent with the ad's video, a countdown, and mute and close buttons. */
export function AdPlayerView({ playback, Video }: AdPlayerViewProps): ReactNode {
  const { lifecycle } = useServices();
  const insets = useSafeAreaInsets();
  const isPaused = !useIsForeground();
  const [isMuted, setIsMuted] = useState(false);
  const [durationSec, setDurationSec] = useState(0);
  const [positionSec, setPositionSec] = useState(0);
  const isLoaded = durationSec > 0;

  useEffect(() => playback.setPaused(isPaused), [playback, isPaused]);
  useEffect(() => lifecycle.interceptBackButton(() => playback.close()), [lifecycle, playback]);
  useEffect(() => () => playback.close(), [playback]);

  const remainingTime = formatTimer((durationSec - positionSec) * SECOND_MS);
  const playedPercent = isLoaded ? Math.min(100, (100 * positionSec) / durationSec) : 0;
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.player]}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <IconButton
          icon="close"
          label="Close ad"
          variant="onDark"
          onPress={() => playback.close()}
        />
        <AppText role="timer" variant="heading" color="textOnDark" isTabular>
          {isLoaded ? `Ad · ${remainingTime}` : 'Ad'}
        </AppText>
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-high'}
          label="Mute ad"
          variant="onDark"
          isOn={isMuted}
          onPress={() => setIsMuted(!isMuted)}
        />
      </View>
      <View style={styles.video}>
        <Video
          url={playback.videoUrl}
          isPaused={isPaused}
          isMuted={isMuted}
          onLoad={setDurationSec}
          onProgress={nextPositionSec => {
            setPositionSec(nextPositionSec);
            playback.reportProgress(nextPositionSec);
          }}
          onEnd={() => playback.reportEnd()}
          onError={() => playback.reportError()}
        />
        {!isLoaded && (
          <ActivityIndicator aria-label="Loading ad" size="large" color={colors.textOnDark} />
        )}
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.track}>
          <View style={[styles.played, { width: `${playedPercent}%` }]} />
        </View>
        <AppText variant="control" color="textSecondaryOnDark" isCentered>
          Watch to the end for {AD_UNLOCK_MINUTES} min of Premium
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: colors.overlay },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  video: { flex: 1, justifyContent: 'center' },
  footer: { gap: spacing.md, padding: spacing.lg },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.translucentWhite },
  played: { height: spacing.xs, backgroundColor: colors.secondaryOnDark },
});
