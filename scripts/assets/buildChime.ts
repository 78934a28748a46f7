/** Synthesises the detection chime: two rising bell notes. Run with `npm run build:chime`. */
import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const OUTPUT_PATH = 'assets/sounds/chime.wav';
const SAMPLE_RATE_HZ = 44_100;
const DURATION_SEC = 0.7;
const ATTACK_SEC = 0.004;
const FADE_OUT_SEC = 0.15;
const PEAK_AMPLITUDE = 0.85 * 32_767;

/** C6 and G6. Phone speakers are loudest above 1 kHz, where surf and wind are quietest. */
const NOTES = [
  { startSec: 0, frequencyHz: 1046.5, gain: 0.8 },
  { startSec: 0.09, frequencyHz: 1568, gain: 1 },
];

/** The upper partials decay faster, as those of a struck bar do. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySec: 0.15 },
  { frequencyRatio: 2, gain: 0.25, decaySec: 0.08 },
  { frequencyRatio: 4, gain: 0.08, decaySec: 0.03 },
];

function computeNoteSample(frequencyHz: number, elapsedSec: number): number {
  if (elapsedSec < 0) return 0;
  let sample = 0;
  for (const { frequencyRatio, gain, decaySec } of PARTIALS) {
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec;
    sample += gain * Math.exp(-elapsedSec / decaySec) * Math.sin(phase);
  }
  return sample * Math.min(1, elapsedSec / ATTACK_SEC);
}

function computeChimeSample(timeSec: number): number {
  let sample = 0;
  for (const { startSec, frequencyHz, gain } of NOTES) {
    sample += gain * computeNoteSample(frequencyHz, timeSec - startSec);
  }
  return sample * Math.min(1, (DURATION_SEC - timeSec) / FADE_OUT_SEC);
}

const samples = Array.from({ length: Math.round(DURATION_SEC * SAMPLE_RATE_HZ) }, (_, index) =>
  computeChimeSample(index / SAMPLE_RATE_HZ),
);
const peak = Math.max(...samples.map(Math.abs));
const pcmSamples = samples.map(sample => Math.round((sample / peak) * PEAK_AMPLITUDE));

const wave = new WaveFile();
wave.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
writeFileSync(OUTPUT_PATH, wave.toBuffer());
console.log(`Wrote ${OUTPUT_PATH}`);
