import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ScanRings, SeaGradient } from '../../src/components/common';
import type { AdVideoProps } from '../../src/services/ads/AdVideo';
import { spacing } from '../../src/styles';
import { SECOND_MS } from '../../src/utils/time';

export const SAMPLE_AD_DURATION_MS = 5 * SECOND_MS;
export const SAMPLE_VIDEO_URL = 'sample:playing';
export const STALLED_VIDEO_URL = 'sample:stalled';

const PROGRESS_INTERVAL_MS = 250;

/** A still picture that reports a video's events. It never loads STALLED_VIDEO_URL. */
export function SampleAdVideo({ url, isPaused, ...callbacks }: AdVideoProps): ReactNode {
  const isStalled = url === STALLED_VIDEO_URL;
  const positionMs = useRef(0);
  const latestCallbacks = useRef(callbacks);
  latestCallbacks.current = callbacks;

  useEffect(() => {
    if (isStalled || isPaused) {
      return undefined;
    }
    latestCallbacks.current.onLoad(SAMPLE_AD_DURATION_MS / SECOND_MS);
    const timer = setInterval(() => {
      positionMs.current += PROGRESS_INTERVAL_MS;
      latestCallbacks.current.onProgress(positionMs.current / SECOND_MS);
      if (positionMs.current >= SAMPLE_AD_DURATION_MS) {
        clearInterval(timer);
        latestCallbacks.current.onEnd();
      }
    }, PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPaused, isStalled]);

  if (isStalled) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.picture]}>
      <SeaGradient top="primaryDark" />
      <ScanRings size={160} color="secondaryOnDark" isPulsing>
        <Icon name="beach" size={48} color="textOnDark" />
      </ScanRings>
      <AppText variant="title" color="textOnDark">
        Sample ad
      </AppText>
      <AppText color="textSecondaryOnDark" isCentered>
        A release build plays a video here.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
