/**
 * Builds both release bundles as Gradle and Xcode do. Fails if one holds development code or
 * exceeds the size limit. Usage: npm run check:bundles
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { findDevelopmentSources } from './bundles/findDevelopmentSources';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/bundles';
const MODEL_PATH = 'assets/models/tooth-detector.onnx';
const MAX_TOTAL_BYTES = 15_000_000;

const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_PATHS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface Bundle {
  path: string;
  sourcePaths: string[];
  assetsDirectory: string;
}

function buildBundle(platform: string): Bundle {
  const path = join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${path}.map`;
  const assetsDirectory = join(OUTPUT_DIRECTORY, `${platform}-assets`);
  mkdirSync(assetsDirectory, { recursive: true });
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${path}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${assetsDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { path, sourcePaths: sources, assetsDirectory };
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(hermescPath: string, bundle: Bundle): number {
  const bytecodePath = `${bundle.path}.hbc`;
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundle.path], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

function getDirectoryBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => statSync(join(directory, path)))
    .reduce((totalBytes, stats) => totalBytes + (stats.isFile() ? stats.size : 0), 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform: string, bundle: Bundle): void {
  for (const path of findDevelopmentSources(bundle.sourcePaths, process.cwd())) {
    reportFailure(`${platform}: the release bundle contains ${path}`);
  }
}

function checkSize(platform: string, bundle: Bundle): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (hermescPath === undefined) {
    console.warn(`SKIPPED the ${platform} size check: hermes-compiler has no binary for ${host}.`);
    return;
  }
  const bytecodeBytes = compileBytecode(join(HERMESC_DIRECTORY, hermescPath), bundle);
  const assetBytes = getDirectoryBytes(bundle.assetsDirectory);
  const modelBytes = statSync(MODEL_PATH).size;
  const totalBytes = bytecodeBytes + assetBytes + modelBytes;
  console.log(
    `${platform}: ${formatMegabytes(totalBytes)} of ${formatMegabytes(MAX_TOTAL_BYTES)}` +
      ` (bytecode with tide and place data ${formatMegabytes(bytecodeBytes)},` +
      ` model ${formatMegabytes(modelBytes)}, Metro assets ${formatMegabytes(assetBytes)})`,
  );
  if (totalBytes > MAX_TOTAL_BYTES) {
    reportFailure(`${platform}: ${totalBytes} bytes exceed the limit of ${MAX_TOTAL_BYTES}`);
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  checkSources(platform, bundle);
  checkSize(platform, bundle);
}
