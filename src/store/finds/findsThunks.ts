import { type Find, listMediaPaths, MEDIA_DIRECTORY } from '../../models/Find';
import { deleteSharedFiles } from '../../services/export/sharedFiles';
import { deleteFiles, deleteOrphanFiles, deleteRemovedFiles } from '../../services/finds/findFiles';
import {
  clearBatchIds,
  getFindKey,
  readAllRecords,
  removeAllRecords,
  serializeFind,
  writeBatchIds,
} from '../../services/finds/findRecords';
import type { NamedPosition } from '../../services/finds/lookUpLocation';
import { withFindsLock } from '../../services/finds/withFindsLock';
import { type FindDraft, writeFind } from '../../services/finds/writeFind';
import type { AppThunk, RootState } from '../types';
import {
  findRemoved,
  findsLoaded,
  findsLoadFailed,
  findsLoadStarted,
  findsWritten,
  selectFindById,
  selectFinds,
  selectFindsStatus,
} from './findsSlice';

function assertFindsLoaded(state: RootState): void {
  const status = selectFindsStatus(state);
  if (status !== 'ready') {
    throw new Error(`Finds status is "${status}"; expected "ready"`);
  }
}

/** Reads the collection, then deletes orphan files. A failure sets the status and never rejects. */
export function loadFinds(): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) =>
    withFindsLock(services.storage, async () => {
      const recordError = (error: unknown): void => services.crashReporter.recordError(error);
      dispatch(findsLoadStarted());
      try {
        const stored = await readAllRecords(services.storage);
        dispatch(findsLoaded(stored));
        await deleteOrphanFiles(services, stored).catch(recordError);
      } catch (error) {
        recordError(error);
        dispatch(findsLoadFailed());
      }
    });
}

/** Creates or replaces the find `draft.id`. It resolves once the record is written. */
export function saveFind(draft: FindDraft): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    withFindsLock(services.storage, async () => {
      const find = await writeFind(services, draft, selectFindById(getState(), draft.id));
      dispatch(findsWritten([find]));
    });
}

/** Fills the empty location fields of a find that was saved before `lookup` had resolved. */
export function completeFindLocation(
  findId: string,
  lookup: Promise<NamedPosition | null>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const result = await lookup;
    await withFindsLock(services.storage, async () => {
      const find = selectFindById(getState(), findId);
      if (result === null || find === undefined) {
        return;
      }
      const draft = {
        ...find,
        lat: find.lat ?? result.position.lat,
        lng: find.lng ?? result.position.lng,
        placeName: find.placeName ?? result.placeName,
      };
      if (draft.lat !== find.lat || draft.placeName !== find.placeName) {
        dispatch(findsWritten([await writeFind(services, draft, find)]));
      }
    });
  };
}

/**
 * Writes one batch of complete finds in one storage call, replacing those with the same id.
 * `writeFiles` puts the batch's media at their paths. It runs first, under the lock, so no orphan
 * sweep sees its files before their records exist. It must not await another finds thunk.
 */
export function importFinds(
  finds: Find[],
  writeFiles: () => Promise<void>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    withFindsLock(services.storage, async () => {
      assertFindsLoaded(getState());
      const records = finds.map(find => [getFindKey(find.id), serializeFind(find)]);
      const importedIds = new Set(finds.map(find => find.id));
      const replacedFinds = selectFinds(getState()).filter(find => importedIds.has(find.id));
      await writeBatchIds(services.storage, [...importedIds]);
      await writeFiles();
      await services.storage.setMany(Object.fromEntries(records));
      dispatch(findsWritten(finds));
      await deleteRemovedFiles(
        services,
        replacedFinds.flatMap(find => find.media),
        finds.flatMap(find => find.media),
      );
    });
}

/** Deletes the record, then its files. */
export function deleteFind(findId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    withFindsLock(services.storage, async () => {
      const media = selectFindById(getState(), findId)?.media ?? [];
      await services.storage.removeItem(getFindKey(findId));
      dispatch(findRemoved(findId));
      await deleteFiles(services, listMediaPaths(media));
    });
}

/** Deletes every record, unreadable ones too, then all files. It rejects if a record remains. */
export function deleteAllFinds(): AppThunk<Promise<void>> {
  return (dispatch, getState, services) =>
    withFindsLock(services.storage, async () => {
      assertFindsLoaded(getState());
      const { finds, unreadableIds } = getState().finds;
      // A full disk must not prevent the deletion.
      await writeBatchIds(services.storage, [
        ...finds.map(find => find.id),
        ...unreadableIds,
      ]).catch(() => undefined);
      try {
        await removeAllRecords(services.storage);
      } catch (error) {
        // Earlier batches are gone. The reload runs once this task releases the lock.
        dispatch(loadFinds());
        throw error;
      }
      dispatch(findsLoaded({ finds: [], unreadableIds: [] }));
      await deleteFiles(services, [MEDIA_DIRECTORY]);
      await deleteSharedFiles(services.files);
      await clearBatchIds(services.storage).catch(() => undefined);
    });
}
