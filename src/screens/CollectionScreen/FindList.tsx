import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components/common';
import { useNowMs } from '../../hooks/useNowMs';
import type { Find } from '../../models/Find';
import { colors, radii, spacing } from '../../styles';
import { MINUTE_MS } from '../../utils/time';
import { FindRow } from './FindRow';

const ADD_BUTTON_SIZE = 56;

interface FindListProps {
  finds: Find[];
  header: ReactElement;
  onOpenFind: (findId: string) => void;
  onAddFind: () => void;
}

const getFindId = (find: Find): string => find.id;

export function FindList({ finds, header, onOpenFind, onAddFind }: FindListProps): ReactNode {
  const nowMs = useNowMs(MINUTE_MS);
  const renderRow: ListRenderItem<Find> = useCallback(
    ({ item }) => (
      <View style={styles.row}>
        <FindRow find={item} nowMs={nowMs} onPress={onOpenFind} />
      </View>
    ),
    [nowMs, onOpenFind],
  );
  return (
    <View style={styles.container}>
      <FlashList
        data={finds}
        keyExtractor={getFindId}
        renderItem={renderRow}
        ListHeaderComponent={header}
        // By default a new first row would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <Touchable label="Add a find" onPress={() => onAddFind()} style={styles.addButton}>
        <Icon name="plus" size={28} color="textOnDark" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: ADD_BUTTON_SIZE + spacing.xl },
  row: { paddingBottom: spacing.sm },
  addButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 10px -2px ${colors.scrim}`,
  },
});
