import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  HeaderBand,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  StatusView,
} from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { FAVOURITE_LIMITS } from '../../services/entitlement/entitlementRules';
import { spacing } from '../../styles';
import { FavouriteCard } from './FavouriteCard';
import { useTidesViewModel } from './useTidesViewModel';

export function TidesScreen(): ReactNode {
  const {
    nowMs,
    favourites,
    isAddRowShown,
    isReadOnly,
    addFavourite,
    openUnlockPremium,
    openDetail,
    openMenu,
  } = useTidesViewModel();
  const { formatDate } = useFormatter();
  return (
    <Screen statusBar="light">
      <HeaderBand
        title="Tides"
        subtitle={formatDate(nowMs, { weekday: 'long', month: 'long', day: 'numeric' })}
        action={
          <IconButton icon="plus" label="Add Favourite" variant="band" onPress={addFavourite} />
        }
      />
      {favourites.length === 0 ? (
        <StatusView
          icon="waves"
          title="Know when to hunt"
          message="See your beach's tides and its best daylight hours, even with no signal."
        >
          <Button label="Add your beach" icon="map-marker-plus-outline" onPress={addFavourite} />
        </StatusView>
      ) : (
        <ScrollView contentContainerStyle={styles.list}>
          {favourites.some(isReadOnly) && (
            <ListGroup>
              <ListRow
                icon="crown-outline"
                title="Your subscription has ended"
                detail="Extra favourites are read-only. Subscribe to edit them again."
                onPress={openUnlockPremium}
              />
            </ListGroup>
          )}
          {favourites.map(favourite => (
            <FavouriteCard
              key={favourite.id}
              favourite={favourite}
              nowMs={nowMs}
              isReadOnly={isReadOnly(favourite)}
              onOpenDetail={() => openDetail(favourite)}
              onOpenMenu={() => openMenu(favourite)}
            />
          ))}
          {isAddRowShown && (
            <ListGroup>
              <ListRow
                icon="map-marker-plus-outline"
                title="Add another beach"
                detail={`Subscribers can keep ${FAVOURITE_LIMITS.subscriber} favourites.`}
                onPress={addFavourite}
              />
            </ListGroup>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg, padding: spacing.lg } });
