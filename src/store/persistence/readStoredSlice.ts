import { getStoredState, KEY_PREFIX } from 'redux-persist';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/platform/KeyValueStorage';
import { createId } from '../../utils/createId';
import type { PersistedSlice } from './PersistedSlice';

export const SLICE_FORMAT_VERSION = 1;

const envelopeSchema = v.object({
  _persist: v.object({ version: v.literal(SLICE_FORMAT_VERSION) }),
});

/** The value was read, but it is not valid JSON of the slice's current format. */
export class CorruptSliceError extends Error {
  constructor(sliceName: string) {
    super(`Stored slice "${sliceName}" does not match format version ${SLICE_FORMAT_VERSION}`);
  }
}

async function parseSlice<State>(serialized: string, slice: PersistedSlice<State>): Promise<State> {
  const readOnlyStorage = { getItem: async () => serialized, setItem() {}, removeItem() {} };
  const stored = await getStoredState({ key: '', storage: readOnlyStorage });
  v.parse(envelopeSchema, stored);
  return v.parse(slice.schema, stored);
}

export interface ReadOptions {
  /** Copies a corrupt value to an `unreadable:` key and continues, instead of rejecting. */
  shouldQuarantine: boolean;
}

/** Resolves the validated state, or undefined if none is stored. It never changes the value. */
export async function readStoredSlice<State>(
  storage: KeyValueStorage,
  sliceName: string,
  slice: PersistedSlice<State>,
  { shouldQuarantine }: ReadOptions,
): Promise<State | undefined> {
  const serialized = await storage.getItem(KEY_PREFIX + sliceName);
  if (serialized === null) {
    return undefined;
  }
  try {
    return await parseSlice(serialized, slice);
  } catch {
    if (slice.isDisposable) {
      return undefined;
    }
    if (!shouldQuarantine) {
      throw new CorruptSliceError(sliceName);
    }
    await storage.setItem(`unreadable:${sliceName}:${createId()}`, serialized);
    return undefined;
  }
}
