import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Notice } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles';
import type { CollectionViewModel } from './useCollectionViewModel';

/** The messages above the first row of the list. */
export function CollectionNotices({
  isMapUnavailable,
  unreadableCount,
  retryLoad,
  sorting,
}: CollectionViewModel): ReactNode {
  const unreadableFinds = useFormatter().formatCount(unreadableCount, 'find');
  if (!isMapUnavailable && unreadableCount === 0 && sorting.hint === null) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {isMapUnavailable && (
        <Notice
          icon="map-marker-off-outline"
          message="The map isn't available right now. All your finds are in this list."
        />
      )}
      {unreadableCount > 0 && (
        <>
          <Notice
            tone="warning"
            message={`${unreadableFinds} couldn't be opened. Nothing has been deleted.`}
          />
          <Button label="Retry" icon="refresh" variant="outline" onPress={retryLoad} />
        </>
      )}
      {sorting.hint !== null && (
        <AppText variant="captionStrong" color="textSecondary" aria-live="polite">
          {sorting.hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, paddingBottom: spacing.md } });
