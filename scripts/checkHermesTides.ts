/**
 * Runs the tide code under `hermes -O` and under Node, and fails if the results differ. The
 * optimiser miscompiles some loops, which Jest cannot detect. See docs/tides.md.
 * Usage: npm run check:hermes
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const ENTRY_PATH = 'scripts/hermes/printTideResults.ts';
const BUNDLE_PATH = 'build/hermes/tides.js';
const VM_PACKAGE_DIRECTORY = 'scripts/hermes/node_modules/hermes-engine-cli';
const MAX_PRINTED_DIFFERENCES = 5;

/** Apple silicon runs the macOS binary through Rosetta. */
const VM_PATHS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'linux-x64': 'linux64-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

/** Compiles with React Native's Babel preset, so that the optimiser sees what a release gives it. */
function writeBundle(): void {
  const { outputFiles } = buildSync({ entryPoints: [ENTRY_PATH], bundle: true, write: false });
  const result = transformSync(outputFiles[0].text, {
    filename: BUNDLE_PATH,
    configFile: false,
    compact: true,
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: false, dev: false }]],
  });
  mkdirSync(dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(BUNDLE_PATH, `var print = globalThis.print || console.log;\n${result?.code}`);
}

function runBundle(executable: string, flags: string[]): string[] {
  const output = execFileSync(executable, [...flags, BUNDLE_PATH], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const lines = output.trim().split(/\r?\n/);
  if (lines.at(-1) !== 'done') {
    throw new Error(`${executable} did not finish ${BUNDLE_PATH}:\n${lines.slice(-10).join('\n')}`);
  }
  return lines;
}

function compareEngines(vmPath: string): void {
  writeBundle();
  const nodeLines = runBundle(process.execPath, []);
  const hermesLines = runBundle(vmPath, ['-O', '-w']);
  const differences = nodeLines.flatMap((line, index) =>
    line === hermesLines[index] ? [] : [`Node:   ${line}\nHermes: ${hermesLines[index]}`],
  );
  differences.slice(0, MAX_PRINTED_DIFFERENCES).forEach(difference => console.error(difference));
  console.log(
    `${differences.length} of ${nodeLines.length} results differ between Hermes and Node.`,
  );
  process.exitCode = differences.length === 0 ? 0 : 1;
}

const host = `${process.platform}-${process.arch}`;
const vmPath = VM_PATHS[host];
if (vmPath === undefined) {
  console.warn(`SKIPPED: hermes-engine-cli has no VM for ${host}. Run this check on x86-64.`);
} else {
  compareEngines(join(VM_PACKAGE_DIRECTORY, vmPath));
}
