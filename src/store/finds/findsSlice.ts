import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { Find } from '../../models/Find';
import type { StoredFinds } from '../../services/finds/findRecords';
import type { RootState } from '../types';

type FindsStatus = 'loading' | 'failed' | 'ready';

/** A mirror of storage: the thunks dispatch each action after its write has finished. */
interface FindsState extends StoredFinds {
  status: FindsStatus | 'idle';
}

export const findsLoadStarted = createAction('finds/loadStarted');
export const findsLoadFailed = createAction('finds/loadFailed');
export const findsLoaded = createAction<StoredFinds>('finds/loaded');
export const findsWritten = createAction<Find[]>('finds/written');
export const findRemoved = createAction<string>('finds/removed');

const INITIAL_STATE: FindsState = { status: 'idle', finds: [], unreadableIds: [] };

/** A plain reducer, because Immer would proxy and deep-freeze every find of a large collection. */
export const findsReducer: Reducer<FindsState> = (state = INITIAL_STATE, action) => {
  if (findsLoadStarted.match(action)) {
    return { ...state, status: 'loading' };
  }
  if (findsLoadFailed.match(action)) {
    return { ...state, status: 'failed' };
  }
  if (findsLoaded.match(action)) {
    return { ...action.payload, status: 'ready' };
  }
  if (findsWritten.match(action)) {
    const writtenIds = new Set(action.payload.map(find => find.id));
    return {
      ...state,
      finds: action.payload.concat(state.finds.filter(find => !writtenIds.has(find.id))),
      unreadableIds: state.unreadableIds.filter(id => !writtenIds.has(id)),
    };
  }
  if (findRemoved.match(action)) {
    return { ...state, finds: state.finds.filter(find => find.id !== action.payload) };
  }
  return state;
};

/** In no particular order. The list is complete only when the status is `ready`. */
export const selectFinds = (state: RootState): Find[] => state.finds.finds;
export const selectHasFindsLoadStarted = (state: RootState): boolean =>
  state.finds.status !== 'idle';
export const selectFindsStatus = ({ finds }: RootState): FindsStatus =>
  finds.status === 'idle' ? 'loading' : finds.status;
export const selectFindCount = (state: RootState): number => state.finds.finds.length;
export const selectUnreadableFindCount = (state: RootState): number =>
  state.finds.unreadableIds.length;
export const selectFindById = (state: RootState, findId: string): Find | undefined =>
  state.finds.finds.find(find => find.id === findId);
