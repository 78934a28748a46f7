import * as v from 'valibot';
import type { PersistedSlice } from '../persistence/PersistedSlice';

export const tideCacheSlice: PersistedSlice<object> = {
  reducer: (state = {}) => state,
  schema: v.object({}),
};
