import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  type IconName,
  ListGroup,
  ListRow,
  Notice,
  ScanRings,
} from '../../components/common';
import type { AddressMatch } from '../../services/geocoding/Geocoder';
import { spacing } from '../../styles';
import type { PlaceSearch } from './usePlaceSearch';

const KIND_ICONS: Record<AddressMatch['kind'], IconName> = {
  street: 'map-marker-outline',
  beach: 'beach',
  town: 'home-city-outline',
};

const SUGGESTED_SEARCHES = [
  { title: 'Caspersen Beach', detail: 'Florida' },
  { title: 'Folly Beach', detail: 'South Carolina' },
  { title: 'Calvert Cliffs', detail: 'Maryland' },
  { title: 'Beltinge Beach', detail: 'Kent, UK' },
];

function NoMatch(): ReactNode {
  return (
    <View aria-live="polite" style={styles.noMatch}>
      <ScanRings size={96} color="primary" isPulsing={false}>
        <Icon name="map-search-outline" size={28} />
      </ScanRings>
      <AppText role="heading" variant="heading" isCentered>
        No match yet
      </AppText>
      <AppText variant="detail" color="textSecondary" isCentered>
        After a street, add its town or ZIP code. If your beach isn't listed, check the spelling or
        search for the nearest town, then move the pin.
      </AppText>
    </View>
  );
}

interface SearchResultsProps {
  search: PlaceSearch;
  onChoose: (match: AddressMatch) => void;
}

export function SearchResults({ search, onChoose }: SearchResultsProps): ReactNode {
  const { result } = search;
  if (result === null) {
    return (
      <ListGroup title="Well-known tooth beaches">
        {SUGGESTED_SEARCHES.map(suggestion => (
          <ListRow
            key={suggestion.title}
            {...suggestion}
            icon="magnify"
            accessory={<Icon name="arrow-top-left" size={20} color="textSecondary" />}
            onPress={() => search.setQuery(suggestion.title)}
          />
        ))}
      </ListGroup>
    );
  }
  if (result === 'failed') {
    return (
      <>
        <Notice tone="error" message="Search isn't working. Try again, or use your location." />
        <Button label="Try again" icon="refresh" variant="outline" onPress={search.retrySearch} />
      </>
    );
  }
  if (result.matches.length === 0) {
    return <NoMatch />;
  }
  return (
    <ListGroup title="Matches">
      {result.matches.map(match => (
        <ListRow
          key={match.address}
          icon={KIND_ICONS[match.kind]}
          title={match.address}
          detail={match.kind === 'beach' ? 'Known fossil beach' : undefined}
          onPress={() => onChoose(match)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  noMatch: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
