import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { Coordinates } from '../../models/Coordinates';

/** False once the tide source has answered that it has no station for `pin`. */
export function useHasTideData(pin: Coordinates | null): boolean {
  const { tideSource } = useServices();
  const [uncoveredPin, setUncoveredPin] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (pin === null) {
      return undefined;
    }
    let isCurrent = true;
    tideSource.findStation(pin.lat, pin.lng).then(
      station => isCurrent && station === null && setUncoveredPin(pin),
      // Save repeats the lookup and reports its failure.
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [pin, tideSource]);

  return pin === null || pin !== uncoveredPin;
}
