import * as v from 'valibot';
import { type Find, findSchema } from '../../models/Find';
import type { KeyValueStorage } from '../platform/KeyValueStorage';

const FIND_FORMAT_VERSION = 1;
const KEY_PREFIX = 'find:';
const BATCH_KEY = 'findBatch';
/** Below SQLite's limit of 999 parameters in one statement. */
const KEYS_PER_CALL = 500;

const recordSchema = v.object({ version: v.literal(FIND_FORMAT_VERSION), find: findSchema });

export interface StoredFinds {
  finds: Find[];
  /** Records that are not valid in the current format. They stay in storage, with their media. */
  unreadableIds: string[];
}

export function getFindKey(findId: string): string {
  return KEY_PREFIX + findId;
}

/** Throws if `find` is invalid, so that no record is written that a later launch would reject. */
export function serializeFind(find: Find): string {
  const { success, output, issues } = v.safeParse(findSchema, find);
  if (!success) {
    // Valibot's own messages quote the value, which must not reach a crash report.
    throw new Error(`Find has an invalid field "${v.getDotPath(issues[0]) ?? 'media'}"`);
  }
  return JSON.stringify({ version: FIND_FORMAT_VERSION, find: output });
}

function parseFind(serialized: string | null): Find | null {
  try {
    return v.parse(recordSchema, JSON.parse(serialized ?? '')).find;
  } catch {
    return null;
  }
}

async function listFindKeyBatches(storage: KeyValueStorage): Promise<string[][]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
}

/** Rejects if any read fails. It never writes. */
export async function readAllRecords(storage: KeyValueStorage): Promise<StoredFinds> {
  const stored: StoredFinds = { finds: [], unreadableIds: [] };
  for (const keys of await listFindKeyBatches(storage)) {
    const values = await storage.getMany(keys);
    for (const key of keys) {
      const id = key.slice(KEY_PREFIX.length);
      const find = parseFind(values[key]);
      if (find?.id === id) {
        stored.finds.push(find);
      } else {
        stored.unreadableIds.push(id);
      }
    }
  }
  return stored;
}

export async function removeAllRecords(storage: KeyValueStorage): Promise<void> {
  for (const keys of await listFindKeyBatches(storage)) {
    await storage.removeMany(keys);
  }
}

/** Marks a change to many finds, so that a sweep after an interruption may delete their files. */
export function writeBatchIds(storage: KeyValueStorage, findIds: string[]): Promise<void> {
  return storage.setItem(BATCH_KEY, findIds.join());
}

export async function readBatchIds(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getItem(BATCH_KEY))?.split(',') ?? [];
}

export function clearBatchIds(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(BATCH_KEY);
}
