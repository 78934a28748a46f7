import type { Reducer } from '@reduxjs/toolkit';
import type { GenericSchema } from 'valibot';

/** A slice that redux-persist stores under its own key, `persist:<name>`. */
export interface PersistedSlice<State> {
  reducer: Reducer<State>;
  /** Validates the stored state at launch. */
  schema: GenericSchema<unknown, State>;
  /** The slice holds no user data, so an unreadable value is dropped without asking. */
  isDisposable?: boolean;
}
