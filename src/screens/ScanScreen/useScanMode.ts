import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { showToast } from '../../components/common';
import { useIsForeground } from '../../hooks/useIsForeground';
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

/** Follows the entitlement, and shows a toast if Premium ends while Scan is the open screen. */
export function useScanMode(): ScanModeStatus {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { isPremium, adUnlockEndMs } = usePremiumStatus();
  const mode = isPremium ? 'premium' : 'basic';
  const range = getRangeLabel(mode, useAppSelector(selectUnits));
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    // An end in the background is reported on the user's return.
    if (!isForeground) {
      return;
    }
    if (wasPremium.current && !isPremium && isFocused) {
      showToast(`Premium has ended. Scanning within ${range} again.`);
    }
    wasPremium.current = isPremium;
  }, [isFocused, isForeground, isPremium, range]);

  return { mode, range, adUnlockEndMs };
}
