import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import { MAX_VIDEO_DURATION_SEC } from '../../models/CapturedMedia';
import { formatTimer } from '../../services/formatting/formatDuration';
import { colors } from '../../styles';
import { SECOND_MS } from '../../utils/time';
import { OverlayPill } from './OverlayPill';

/** Counts up from the moment that it mounts. */
export function RecordingTimer(): ReactNode {
  const nowMs = useNowMs(SECOND_MS);
  const [startMs] = useState(nowMs);
  const elapsedSec = Math.min(MAX_VIDEO_DURATION_SEC, Math.round((nowMs - startMs) / SECOND_MS));
  const elapsed = formatTimer(elapsedSec * SECOND_MS);
  const limit = formatTimer(MAX_VIDEO_DURATION_SEC * SECOND_MS);
  return (
    <OverlayPill role="timer" aria-label={`Recording, ${elapsed} of ${limit}`} style={styles.pill}>
      <Icon name="circle" size={12} color="textOnDark" />
      <AppText variant="control" color="textOnDark" isTabular>
        {`${elapsed} / ${limit}`}
      </AppText>
    </OverlayPill>
  );
}

const styles = StyleSheet.create({ pill: { backgroundColor: colors.error } });
