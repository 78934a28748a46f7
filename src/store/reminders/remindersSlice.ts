import * as v from 'valibot';
import type { PersistedSlice } from '../persistence/PersistedSlice';

export const remindersSlice: PersistedSlice<object> = {
  reducer: (state = {}) => state,
  schema: v.object({}),
};
