import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, IconButton, ScrollLayout, TextField } from '../../components/common';
import { MAX_SEARCH_LENGTH } from '../../services/geocoding/searchPlaces';
import { colors, spacing } from '../../styles';
import { CurrentLocationRow } from './CurrentLocationRow';
import type { PlaceChoice } from './favouriteForm';
import { SearchResults } from './SearchResults';
import { useCurrentPlace } from './useCurrentPlace';
import type { PlaceSearch } from './usePlaceSearch';

function SearchAccessory({ search }: { search: PlaceSearch }): ReactNode {
  if (search.isSearching) {
    return <ActivityIndicator aria-label="Searching" color={colors.primary} />;
  }
  if (search.query === '') {
    return <Icon name="magnify" color="textSecondary" />;
  }
  return (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle-outline"
        label="Clear search"
        onPress={() => search.setQuery('')}
      />
    </View>
  );
}

interface ChoosePlaceViewProps {
  search: PlaceSearch;
  onChoose: (choice: PlaceChoice) => void;
  /** Returns to the place that was chosen before, if there is one. */
  onCancel?: () => void;
}

export function ChoosePlaceView({ search, onChoose, onCancel }: ChoosePlaceViewProps): ReactNode {
  const currentPlace = useCurrentPlace(onChoose);
  const locationRow = <CurrentLocationRow {...currentPlace} />;
  // Results come first, so that the keyboard does not cover them on a small phone.
  const hasResult = search.result !== null;
  return (
    <ScrollLayout
      footer={
        onCancel && <Button label="Keep the same place" variant="outline" onPress={onCancel} />
      }
    >
      <TextField
        label="Beach, town or address"
        placeholder="Search"
        value={search.query}
        onChangeText={search.setQuery}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        accessory={<SearchAccessory search={search} />}
      />
      {!hasResult && locationRow}
      <SearchResults
        search={search}
        onChoose={match => onChoose({ ...match, isCurrentLocation: false })}
      />
      {hasResult && locationRow}
    </ScrollLayout>
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
