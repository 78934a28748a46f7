/**
 * Writes the npm licence lists that react-native-legal shows. Run with `npm run build:licences`.
 * The library's `legal-generate` command would also rewrite AndroidManifest.xml on every run.
 */
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  scanDependencies,
  writeAboutLibrariesNPMOutput,
  writeLicensePlistNPMOutput,
} from '@callstack/licenses/node';

const licences = scanDependencies(resolve('package.json'), () => ({
  includeDevDependencies: false,
  includeOptionalDependencies: false,
  includeTransitiveDependencies: true,
}));

rmSync('android/config', { recursive: true, force: true });
writeAboutLibrariesNPMOutput(licences, resolve('android'));
writeLicensePlistNPMOutput(licences, resolve('ios'));
console.log(`Listed ${Object.keys(licences).length} packages in android/config and ios`);
