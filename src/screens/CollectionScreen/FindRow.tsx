import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/common';
import { Thumbnail } from '../../components/finds/Thumbnail';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { Find, Media } from '../../models/Find';
import {
  formatFindPlace,
  formatFindSize,
  formatFindTime,
  formatVideoDuration,
} from '../../services/finds/findText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';
import { colors, radii, spacing } from '../../styles';

const THUMBNAIL_SIZE = 72;

/** The count of several items, or the duration of a single video. */
function MediaSummary({ media }: { media: Media[] }): ReactNode {
  const isMultiple = media.length > 1;
  if (!isMultiple && media[0]?.type !== 'video') {
    return null;
  }
  return (
    <View style={styles.summary}>
      <Icon
        name={isMultiple ? 'image-multiple-outline' : 'play-circle-outline'}
        size={18}
        color="textSecondary"
      />
      <AppText variant="tab" color="textSecondary" isTabular>
        {isMultiple ? media.length : formatVideoDuration(media[0].durationSec)}
      </AppText>
    </View>
  );
}

interface FindRowProps {
  find: Find;
  nowMs: number;
  onPress: (findId: string) => void;
}

/** A row of the list, and the map's preview card. */
export function FindRow({ find, nowMs, onPress }: FindRowProps): ReactNode {
  const { files } = useServices();
  const formatter = useFormatter();
  const size = formatFindSize(find, useAppSelector(selectUnits), formatter);
  const place = formatFindPlace(find);
  const time = formatFindTime(Date.parse(find.createdAt), nowMs, formatter);
  const thumbnailPath = find.media.find(item => item.thumbnailUri !== null)?.thumbnailUri;
  return (
    <Touchable
      label={`${size}, ${place}, ${time}`}
      testID="find-row"
      onPress={() => onPress(find.id)}
      style={styles.card}
    >
      <Thumbnail uri={thumbnailPath ? files.getUri(thumbnailPath) : null} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.title}>
            {size}
          </AppText>
          <MediaSummary media={find.media} />
        </View>
        <AppText variant="detail" numberOfLines={2}>
          {place}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {time}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
