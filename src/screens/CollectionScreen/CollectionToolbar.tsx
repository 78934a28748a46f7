import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, SegmentedControl, Touchable } from '../../components/common';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';
import type { CollectionViewModel } from './useCollectionViewModel';
import { SORT_TITLES } from './useFindSort';

const LAYOUT_OPTIONS = [
  { value: 'list', label: 'List', icon: 'format-list-bulleted' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
] as const;

export function CollectionToolbar({
  layout,
  changeLayout,
  sorting,
}: CollectionViewModel): ReactNode {
  const sortTitle = SORT_TITLES[sorting.sort];
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label="View"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={changeLayout}
      />
      {layout === 'list' && (
        <Touchable
          label={`Sort by ${sortTitle}`}
          onPress={() => sorting.chooseSort()}
          style={styles.sort}
        >
          <Icon name="sort" size={20} />
          <AppText variant="control" color="primary">
            {sortTitle}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  sort: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
});
