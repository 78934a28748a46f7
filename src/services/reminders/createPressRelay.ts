import type { ReminderScheduler } from './ReminderScheduler';

interface PressRelay extends Pick<ReminderScheduler, 'subscribeToPresses'> {
  reportPress(favouriteId: string): void;
}

/** Passes presses to the one subscriber, and holds the latest while there is none. */
export function createPressRelay(): PressRelay {
  let currentListener: ((favouriteId: string) => void) | null = null;
  let heldFavouriteId: string | null = null;

  function reportPress(favouriteId: string): void {
    heldFavouriteId = currentListener ? null : favouriteId;
    currentListener?.(favouriteId);
  }

  return {
    reportPress,
    subscribeToPresses(listener) {
      currentListener = listener;
      if (heldFavouriteId !== null) {
        reportPress(heldFavouriteId);
      }
      return () => {
        currentListener = null;
      };
    },
  };
}
