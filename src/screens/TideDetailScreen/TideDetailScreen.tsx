import type { ReactNode } from 'react';
import { Button, NavigationBar, Screen, StatusView } from '../../components/common';
import { ReminderBell } from '../../components/reminders/ReminderBell';
import { MISSING_FORECAST_TEXTS } from '../../components/tides/missingForecastTexts';
import { RetryTidesButton } from '../../components/tides/RetryTidesButton';
import { useForecast } from '../../hooks/useForecast';
import { useNowMs } from '../../hooks/useNowMs';
import { useTideRefresh } from '../../hooks/useTideRefresh';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import type { TabScreenProps } from '../../navigation/routes';
import { selectFavourites } from '../../store/favourites/favouritesSlice';
import { useAppSelector } from '../../store/hooks';
import { SECOND_MS } from '../../utils/time';
import { ForecastView } from './ForecastView';

const CLOCK_INTERVAL_MS = 20 * SECOND_MS;

function FavouriteTides({ favourite }: { favourite: FavouriteLocation }): ReactNode {
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const state = useForecast(favourite, nowMs);
  useTideRefresh();

  if (state.status === 'ready') {
    return <ForecastView address={favourite.address} forecast={state.forecast} nowMs={nowMs} />;
  }
  return (
    <StatusView
      {...MISSING_FORECAST_TEXTS[state.status]}
      isOnDark
      isLoading={state.status === 'loading'}
    >
      {state.status === 'unavailable' && (
        <RetryTidesButton favourite={favourite} variant="onDark" />
      )}
    </StatusView>
  );
}

export function TideDetailScreen({ navigation, route }: TabScreenProps<'TideDetail'>): ReactNode {
  const favourite = useAppSelector(state =>
    selectFavourites(state).find(({ id }) => id === route.params.favouriteId),
  );
  return (
    <Screen statusBar="light" background="primaryDark">
      <NavigationBar
        title={favourite?.label}
        isOnDark
        action={favourite && <ReminderBell favouriteId={favourite.id} />}
      />
      {favourite ? (
        <FavouriteTides key={favourite.id} favourite={favourite} />
      ) : (
        <StatusView
          icon="map-marker-off-outline"
          title="This favourite was deleted"
          message="You can add the beach again from Tides."
          isOnDark
        >
          <Button label="Go to Tides" variant="onDark" onPress={() => navigation.popTo('Tides')} />
        </StatusView>
      )}
    </Screen>
  );
}
