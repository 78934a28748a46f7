import { useEffect, useRef } from 'react';
import { showToast } from '../../components/common';
import { usePremiumStatus } from '../../hooks/usePremiumStatus';
import type { ScanMode } from '../../models/Detection';
import { getRangeLabel } from '../../services/scan/scanText';
import { useAppSelector } from '../../store/hooks';
import { selectUnits } from '../../store/settings/settingsSlice';

export interface ScanModeStatus {
  mode: ScanMode;
  /** The mode's range in the user's units. */
  range: string;
  adUnlockEndMs: number | null;
}

/** Follows the entitlement, and shows a toast if Premium ends while `isVisible` is true. */
export function useScanMode(isVisible: boolean): ScanModeStatus {
  const { isPremium, adUnlockEndMs } = usePremiumStatus();
  const mode = isPremium ? 'premium' : 'basic';
  const range = getRangeLabel(mode, useAppSelector(selectUnits));
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (wasPremium.current && !isPremium && isVisible) {
      showToast(`Premium has ended. Scanning within ${range} again.`);
    }
    wasPremium.current = isPremium;
  }, [isPremium, isVisible, range]);

  return { mode, range, adUnlockEndMs };
}
