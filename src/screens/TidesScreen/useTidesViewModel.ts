import { useNavigation } from '@react-navigation/native';
import { showToast } from '../../components/common';
import { useDialogs } from '../../components/modals';
import { useNowMs } from '../../hooks/useNowMs';
import { useTideRefresh } from '../../hooks/useTideRefresh';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import {
  deleteFavourite,
  selectCanAddFavourite,
  selectEditableFavourites,
  selectFavourites,
} from '../../store/favourites/favouritesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SECOND_MS } from '../../utils/time';

const CLOCK_INTERVAL_MS = 20 * SECOND_MS;

const EDIT_OPTION = { value: 'edit', title: 'Edit', icon: 'pencil-outline' } as const;
const DELETE_OPTION = {
  value: 'delete',
  title: 'Delete',
  icon: 'trash-can-outline',
  isDestructive: true,
} as const;

interface TidesViewModel {
  nowMs: number;
  favourites: FavouriteLocation[];
  /** Whether the list ends with an invitation to add a beach. */
  isAddRowShown: boolean;
  isReadOnly(favourite: FavouriteLocation): boolean;
  addFavourite(): void;
  openUnlockPremium(): void;
  openDetail(favourite: FavouriteLocation): void;
  openMenu(favourite: FavouriteLocation): Promise<void>;
}

export function useTidesViewModel(): TidesViewModel {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { chooseOption, confirmAction } = useDialogs();
  const favourites = useAppSelector(selectFavourites);
  const editableFavourites = useAppSelector(selectEditableFavourites);
  const canAddFavourite = useAppSelector(selectCanAddFavourite);
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  useTideRefresh();

  const isReadOnly = (favourite: FavouriteLocation): boolean =>
    !editableFavourites.includes(favourite);

  const openUnlockPremium = (): void =>
    navigation.navigate('UnlockPremium', { reason: 'favourites' });

  async function confirmDeletion(favourite: FavouriteLocation): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: 'Delete this favourite?',
      message: `${favourite.label} and its reminders will be removed. Your finds stay.`,
      confirmLabel: 'Delete favourite',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteFavourite(favourite.id));
      showToast('Favourite deleted', 'success');
    }
  }

  async function openMenu(favourite: FavouriteLocation): Promise<void> {
    const choice = await chooseOption<'edit' | 'delete'>({
      title: favourite.label,
      options: isReadOnly(favourite) ? [DELETE_OPTION] : [EDIT_OPTION, DELETE_OPTION],
    });
    if (choice === 'edit') {
      navigation.navigate('AddFavourite', { favouriteId: favourite.id });
    } else if (choice === 'delete') {
      await confirmDeletion(favourite);
    }
  }

  return {
    nowMs,
    favourites,
    isAddRowShown: canAddFavourite || favourites.length === 1,
    isReadOnly,
    addFavourite: () =>
      canAddFavourite ? navigation.navigate('AddFavourite') : openUnlockPremium(),
    openUnlockPremium,
    openDetail: favourite => navigation.navigate('TideDetail', { favouriteId: favourite.id }),
    openMenu,
  };
}
