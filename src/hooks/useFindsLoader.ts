import { useEffect } from 'react';
import { deleteSharedFiles } from '../services/export/sharedFiles';
import { loadFinds } from '../store/finds/findsThunks';
import { useAppDispatch } from '../store/hooks';
import { useServices } from './useServices';

/** Loads the collection after launch, so that launch time does not depend on its size. */
export function useFindsLoader(): void {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  useEffect(() => {
    dispatch(loadFinds());
    deleteSharedFiles(files);
  }, [dispatch, files]);
}
