import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, type IconName, ToothMark, Touchable } from '../../components/common';
import { MAX_MEDIA_COUNT } from '../../models/Find';
import type { DraftMedia } from '../../services/finds/writeFind';
import { colors, radii, spacing } from '../../styles';
import { MediaPreview } from './MediaPreview';
import { MediaStrip } from './MediaStrip';
import { type DraftMediaList, getDraftMediaKey } from './useDraftMedia';

const MAX_PREVIEW_HEIGHT = 200;

interface AddTileProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function AddTile({ icon, label, isDisabled, onPress }: AddTileProps): ReactNode {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={26} />
      <AppText variant="control" color="primary" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface MediaEditorProps {
  media: DraftMediaList;
  detectionConfidence: number | null;
  isDisabled: boolean;
}

export function MediaEditor({
  media,
  detectionConfidence,
  isDisabled,
}: MediaEditorProps): ReactNode {
  const { items } = media;
  const height = Math.min(MAX_PREVIEW_HEIGHT, useWindowDimensions().height * 0.28);
  const [chosenItem, setChosenItem] = useState<DraftMedia | undefined>(items[0]);
  const selectedItem = items.find(item => item === chosenItem) ?? items.at(-1);
  const isAddDisabled = isDisabled || media.isAdding || items.length >= MAX_MEDIA_COUNT;

  function addMedia(type: DraftMedia['type']): void {
    // Without a choice, the preview shows the newest item.
    setChosenItem(undefined);
    media.addMedia(type);
  }

  return (
    <View style={styles.editor}>
      <View style={[styles.row, { height }]}>
        <View style={styles.preview}>
          {selectedItem ? (
            <MediaPreview
              key={getDraftMediaKey(selectedItem)}
              item={selectedItem}
              detectionConfidence={detectionConfidence}
              isDisabled={isDisabled}
              onRemove={() => media.removeMedia(selectedItem)}
            />
          ) : (
            <>
              <ToothMark size={64} isOutline />
              <AppText variant="control" color="textSecondary" isCentered>
                No photos yet
              </AppText>
            </>
          )}
          {media.isAdding && (
            <View style={styles.progress}>
              <ActivityIndicator size="large" color={colors.textOnDark} aria-label="Adding" />
            </View>
          )}
        </View>
        <View style={styles.tiles}>
          <AddTile
            icon="image-plus"
            label="Add photo"
            isDisabled={isAddDisabled}
            onPress={() => addMedia('photo')}
          />
          <AddTile
            icon="video-plus"
            label="Add video"
            isDisabled={isAddDisabled}
            onPress={() => addMedia('video')}
          />
        </View>
      </View>
      {items.length > 1 && (
        <MediaStrip items={items} selectedItem={selectedItem} onSelect={setChosenItem} />
      )}
      {items.length >= MAX_MEDIA_COUNT && (
        <AppText variant="caption" color="textSecondary">
          A find holds {MAX_MEDIA_COUNT} photos and videos. Remove one to add another.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  preview: {
    flex: 9,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  progress: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  tiles: { flex: 5, gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
