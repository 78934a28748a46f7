import { type ReactNode, useState } from 'react';
import type { FavouriteLocation } from '../../models/FavouriteLocation';
import { useAppDispatch } from '../../store/hooks';
import { refreshTides } from '../../store/tideCache/tideCacheThunks';
import { Button, showToast } from '../common';

interface RetryTidesButtonProps {
  favourite: FavouriteLocation;
  variant: 'outline' | 'onDark';
}

export function RetryTidesButton({ favourite, variant }: RetryTidesButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRefresh(): Promise<void> {
    setIsRetrying(true);
    const hasAnswered = await dispatch(refreshTides(favourite));
    setIsRetrying(false);
    if (!hasAnswered) {
      showToast('Still no tides. Try again in a moment.', 'danger');
    }
  }

  return <Button label="Retry" variant={variant} isLoading={isRetrying} onPress={retryRefresh} />;
}
