import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../../src/services/Services';
import { findsReducer } from '../../src/store/finds/findsSlice';
import { loadFinds } from '../../src/store/finds/findsThunks';
import type { AppStore } from '../../src/store/types';

/** A launch without screens or persisted slices: a store of only the finds, after their load. */
export async function openFindsStore(services: Partial<Services>) {
  const store = configureStore({
    reducer: { finds: findsReducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  }) as unknown as AppStore;
  await store.dispatch(loadFinds());
  return store;
}
