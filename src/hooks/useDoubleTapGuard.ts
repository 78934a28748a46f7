import { useEffect, useState } from 'react';

/** Longer than the interval between the two taps of a double tap. */
const GUARD_DURATION_MS = 400;

/** True just after mounting, while a touch may be the second half of the tap that caused it. */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isGuarded;
}
