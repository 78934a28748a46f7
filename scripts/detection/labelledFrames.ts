import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as v from 'valibot';

const labelsSchema = v.array(
  v.object({
    file: v.string(),
    group: v.string(),
    mode: v.picklist(['basic', 'premium']),
    boxes: v.array(v.object({ x: v.number(), y: v.number(), w: v.number(), h: v.number() })),
  }),
);

export type LabelledFrame = v.InferOutput<typeof labelsSchema>[number];

/** Reads `labels.json` in `directory`, and prefixes each `file` with the directory. */
export async function readLabelledFrames(directory: string): Promise<LabelledFrame[]> {
  const path = join(directory, 'labels.json');
  try {
    const labels = v.parse(labelsSchema, JSON.parse(await readFile(path, 'utf8')));
    return labels.map(label => ({ ...label, file: join(directory, label.file) }));
  } catch (error) {
    throw new Error(`Cannot read labels ${path}: ${(error as Error).message}`, { cause: error });
  }
}
