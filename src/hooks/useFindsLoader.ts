import { useEffect } from 'react';
import { selectHasFindsLoadStarted } from '../store/finds/findsSlice';
import { loadFinds } from '../store/finds/findsThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Loads the collection after `delayMs`, unless another caller has started the load by then. */
export function useFindsLoader(delayMs = 0): void {
  const dispatch = useAppDispatch();
  const hasLoadStarted = useAppSelector(selectHasFindsLoadStarted);
  useEffect(() => {
    if (hasLoadStarted) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(loadFinds()), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, dispatch, hasLoadStarted]);
}
