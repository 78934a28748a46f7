import type { MissingForecastReason } from '../../hooks/useForecast';
import type { IconName } from '../common';

export const MISSING_FORECAST_TEXTS: Record<
  MissingForecastReason,
  { icon: IconName; title: string; message: string }
> = {
  loading: { icon: 'waves', title: 'Working out the tides', message: 'This takes a moment.' },
  unavailable: {
    icon: 'cloud-off-outline',
    title: 'Tides unavailable offline',
    message: 'No tides are saved for this beach yet.',
  },
  noStation: {
    icon: 'map-marker-off-outline',
    title: 'No tide data for this place',
    message: 'Choose a spot closer to the coast.',
  },
};
