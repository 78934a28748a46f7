import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, IconButton } from '../../components/common';
import { MediaImage } from '../../components/finds/MediaImage';
import { formatLikelihood, formatVideoDuration } from '../../services/finds/findText';
import type { DraftMedia } from '../../services/finds/writeFind';
import { spacing } from '../../styles';
import { useDraftPictureUri } from './useDraftPictureUri';

interface MediaPreviewProps {
  item: DraftMedia;
  detectionConfidence: number | null;
  isDisabled: boolean;
  onRemove: () => void;
}

export function MediaPreview({
  item,
  detectionConfidence,
  isDisabled,
  onRemove,
}: MediaPreviewProps): ReactNode {
  const isVideo = item.type === 'video';
  return (
    <>
      <MediaImage
        uri={useDraftPictureUri(item)}
        label={`Selected ${item.type}`}
        fallback={<Icon name={isVideo ? 'video-outline' : 'image-off-outline'} size={48} />}
      />
      <View style={styles.remove}>
        <IconButton
          icon="delete-outline"
          label={`Remove this ${item.type}`}
          variant="overlay"
          isDisabled={isDisabled}
          onPress={onRemove}
        />
      </View>
      <View style={styles.badges}>
        {detectionConfidence !== null && (
          <Badge tone="overlay" text={formatLikelihood(detectionConfidence)} />
        )}
        {isVideo && (
          <Badge tone="overlay" icon="video" text={formatVideoDuration(item.durationSec)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  badges: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.xs,
  },
});
