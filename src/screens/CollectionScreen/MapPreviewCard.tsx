import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import type { LocatedFind } from '../../models/Find';
import { colors, radii, spacing } from '../../styles';
import { MINUTE_MS } from '../../utils/time';
import { FindRow } from './FindRow';

/** Four decimal places are about 10 m, where pins cover each other at any zoom. */
function getSpotKey({ lat, lng }: LocatedFind): string {
  return `${Math.round(lat * 1e4)} ${Math.round(lng * 1e4)}`;
}

interface MapPreviewCardProps {
  find: LocatedFind;
  locatedFinds: LocatedFind[];
  onSelectFind: (findId: string) => void;
  onOpenFind: (findId: string) => void;
}

/** Previews `find`, and pages through the other finds at the same spot. */
export function MapPreviewCard({
  find,
  locatedFinds,
  onSelectFind,
  onOpenFind,
}: MapPreviewCardProps): ReactNode {
  const nowMs = useNowMs(MINUTE_MS);
  const spotKey = getSpotKey(find);
  const spotFinds = locatedFinds.filter(other => getSpotKey(other) === spotKey);
  const index = spotFinds.indexOf(find);
  const selectByOffset = (offset: number): void =>
    onSelectFind(spotFinds[(index + offset + spotFinds.length) % spotFinds.length].id);

  return (
    <View style={styles.card}>
      <FindRow find={find} nowMs={nowMs} onPress={onOpenFind} />
      {spotFinds.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous find here"
            onPress={() => selectByOffset(-1)}
          />
          <AppText variant="control" color="textSecondary" isTabular>
            {index + 1} of {spotFinds.length} at this spot
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next find here"
            onPress={() => selectByOffset(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Clear of the Google logo, which the map's terms keep visible.
    bottom: spacing.xxl + spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: `0 4px 16px -4px ${colors.scrim}`,
  },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
