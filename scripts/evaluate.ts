import { DEFAULT_SENSITIVITY, detectTeeth } from '../src/services/detection';
import { loadNodeDetectorSession, readInputFrame } from './detection';
import { readLabelledFrames } from './detection/labelledFrames';
import { reportError } from './support/reportError';
import { type FrameResult, scoreFrames } from './detection/scoreFrames';

const SENSITIVITIES = [0.5, 0.55, 0.6, 0.65, 0.7, 0.75, 0.8];

async function detectByGroup(directory: string): Promise<Map<string, FrameResult[]>> {
  const labels = await readLabelledFrames(directory);
  const session = await loadNodeDetectorSession();
  const resultsByGroup = new Map<string, FrameResult[]>();
  for (const { file, group, mode, boxes } of labels) {
    const frame = await readInputFrame(file, mode);
    const sensitivity = Math.min(...SENSITIVITIES);
    const detections = await detectTeeth(session, frame, { mode, sensitivity });
    const result = { size: { width: frame.width, height: frame.height }, boxes, detections };
    resultsByGroup.set(group, [...(resultsByGroup.get(group) ?? []), result]);
  }
  await session.release();
  return resultsByGroup;
}

function buildRow(results: FrameResult[], sensitivity: number): Record<string, number> {
  const entries = Object.entries(scoreFrames(results, sensitivity))
    .filter(([, value]) => !Number.isNaN(value))
    .map(([name, value]) => [name, Number(value.toFixed(3))]);
  return { frameCount: results.length, ...Object.fromEntries(entries) };
}

async function main(): Promise<void> {
  const directory = process.argv[2];
  if (!directory) {
    throw new Error('Usage: npm run evaluate -- FRAME_DIRECTORY');
  }
  const groups = [...(await detectByGroup(directory))];

  console.log(`By group, at sensitivity ${DEFAULT_SENSITIVITY}`);
  const groupRows = groups.map(([name, results]) => [name, buildRow(results, DEFAULT_SENSITIVITY)]);
  console.table(Object.fromEntries(groupRows));

  console.log('All frames, by sensitivity');
  const allResults = groups.flatMap(([, results]) => results);
  const sensitivityRows = SENSITIVITIES.map(value => [value, buildRow(allResults, value)]);
  console.table(Object.fromEntries(sensitivityRows));
}

main().catch(reportError);
