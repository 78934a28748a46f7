import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/common';
import { Thumbnail } from '../../components/finds/Thumbnail';
import type { DraftMedia } from '../../services/finds/writeFind';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { getDraftMediaKey } from './useDraftMedia';
import { useDraftPictureUri } from './useDraftPictureUri';

const RING_WIDTH = 2;

function ItemPicture({ item }: { item: DraftMedia }): ReactNode {
  return (
    <>
      <Thumbnail uri={useDraftPictureUri(item)} size={MIN_TOUCH_SIZE} />
      {item.type === 'video' && (
        <View style={styles.videoMark}>
          <Icon name="video" size={14} color="textOnDark" />
        </View>
      )}
    </>
  );
}

interface MediaStripProps {
  items: DraftMedia[];
  selectedItem: DraftMedia | undefined;
  onSelect: (item: DraftMedia) => void;
}

export function MediaStrip({ items, selectedItem, onSelect }: MediaStripProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Photos and videos" style={styles.strip}>
      {items.map((item, index) => (
        <Touchable
          key={getDraftMediaKey(item)}
          role="radio"
          label={`${item.type === 'photo' ? 'Photo' : 'Video'} ${index + 1} of ${items.length}`}
          aria-checked={item === selectedItem}
          onPress={() => onSelect(item)}
          style={[styles.item, item === selectedItem && styles.selected]}
        >
          <ItemPicture item={item} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: RING_WIDTH },
  item: {
    padding: RING_WIDTH,
    borderRadius: radii.card,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  videoMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
