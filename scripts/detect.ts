import { mkdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import type { Detection, ScanMode } from '../src/models/Detection';
import { DEFAULT_SENSITIVITY, type DetectorSession, detectTeeth } from '../src/services/detection';
import { loadNodeDetectorSession, readInputFrame } from './detection';
import { reportError } from './support/reportError';
import { writeAnnotatedImage } from './detection/writeAnnotatedImage';

const USAGE =
  'Usage: npm run detect -- [--json] [--mode basic|premium] [--threads N] [--annotate DIRECTORY] IMAGE...';

interface ImageResult {
  file: string;
  elapsedMs: number;
  detections: Detection[];
}

function parseOptions() {
  const { values, positionals: files } = parseArgs({
    options: {
      json: { type: 'boolean', default: false },
      mode: { type: 'string', default: 'premium' },
      threads: { type: 'string', default: '1' },
      annotate: { type: 'string' },
    },
    allowPositionals: true,
  });
  const { mode, threads } = values;
  if (mode !== 'basic' && mode !== 'premium') {
    throw new Error(`--mode must be basic or premium, not "${mode}"`);
  }
  if (!/^[1-9]\d*$/.test(threads)) {
    throw new Error(`--threads must be a positive integer, not "${threads}"`);
  }
  if (files.length === 0) {
    throw new Error(USAGE);
  }
  const { json: isJson, annotate: outputDirectory } = values;
  return { files, mode, threadCount: Number(threads), isJson, outputDirectory } as const;
}

async function detectInFile(
  session: DetectorSession,
  file: string,
  mode: ScanMode,
): Promise<ImageResult> {
  const frame = await readInputFrame(file, mode);
  const options = { mode, sensitivity: DEFAULT_SENSITIVITY };
  // The warm-up run allocates the runtime's buffers for this frame size.
  await detectTeeth(session, frame, options);
  const startMs = performance.now();
  const detections = await detectTeeth(session, frame, options);
  return { file, elapsedMs: performance.now() - startMs, detections };
}

function formatSummary({ file, elapsedMs, detections }: ImageResult): string {
  const formatPercent = (fraction: number) => `${Math.round(fraction * 100)}%`;
  const noun = detections.length === 1 ? 'tooth' : 'teeth';
  const lines = detections.map(
    ({ box, confidence, estDistanceM }) =>
      `  ${formatPercent(confidence)} confidence, about ${Math.round(estDistanceM * 100)} cm away, ` +
      `${formatPercent(box.x + box.w / 2)} across and ${formatPercent(box.y + box.h / 2)} down`,
  );
  return [`${file}: ${detections.length} ${noun} (${elapsedMs.toFixed(1)} ms)`, ...lines].join(
    '\n',
  );
}

async function main(): Promise<void> {
  const { files, mode, threadCount, isJson, outputDirectory } = parseOptions();
  const session = await loadNodeDetectorSession(threadCount);
  for (const file of files) {
    try {
      const result = await detectInFile(session, file, mode);
      console.log(isJson ? JSON.stringify(result) : formatSummary(result));
      if (outputDirectory) {
        await mkdir(outputDirectory, { recursive: true });
        const outputPath = join(outputDirectory, `${parse(file).name}-detections.jpg`);
        await writeAnnotatedImage(file, result.detections, outputPath);
      }
    } catch (error) {
      reportError(error);
    }
  }
  await session.release();
}

main().catch(reportError);
