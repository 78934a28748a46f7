import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Screen } from '../../components/common';
import type { TabScreenProps } from '../../navigation/routes';
import { colors, radii, spacing } from '../../styles';
import { FindFacts } from './FindFacts';
import { MediaCarousel } from './MediaCarousel';
import { useFindDetailViewModel } from './useFindDetailViewModel';

export function FindDetailScreen(props: TabScreenProps<'FindDetail'>): ReactNode {
  const insets = useSafeAreaInsets();
  const viewModel = useFindDetailViewModel(props);
  const { find } = viewModel;
  if (find === undefined) {
    return null;
  }
  return (
    <Screen statusBar="light">
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false}>
        {/* An edit of the media returns the carousel to its first page. */}
        <MediaCarousel key={find.media.map(item => item.id).join()} media={find.media} />
        <View style={styles.actions}>
          <IconButton
            icon="chevron-left"
            label="Back"
            variant="overlay"
            onPress={viewModel.closeScreen}
          />
          <View style={styles.spacer} />
          <IconButton
            icon="pencil-outline"
            label="Edit"
            variant="overlay"
            onPress={viewModel.openEditor}
          />
          <IconButton
            icon="delete-outline"
            label="Delete"
            variant="overlay"
            onPress={viewModel.confirmDeletion}
          />
        </View>
        <View style={styles.sheet}>
          <FindFacts
            find={find}
            shouldIncludeLocation={viewModel.shouldIncludeLocation}
            onIncludeLocationChange={viewModel.setShouldIncludeLocation}
          />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Button
          label="Share"
          icon="share-variant"
          isLoading={viewModel.isSharing}
          onPress={viewModel.openShareSheet}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.overlay },
  actions: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  sheet: {
    marginTop: -radii.sheet,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
