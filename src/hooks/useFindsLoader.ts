import { useEffect } from 'react';
import { loadFinds } from '../store/finds/findsThunks';
import { useAppDispatch } from '../store/hooks';

/** Loads the collection after launch, so that launch time does not depend on its size. */
export function useFindsLoader(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(loadFinds());
  }, [dispatch]);
}
