import { relative, sep } from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];

/** Returns those of a source map's absolute `sourcePaths` that must not reach a release. */
export function findDevelopmentSources(sourcePaths: string[], projectDirectory: string): string[] {
  const relativePaths = sourcePaths.map(path => relative(projectDirectory, path));
  // If the map's path format changed, nothing below would match and the check would always pass.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`The source map does not list index.js of ${projectDirectory}`);
  }
  return relativePaths.filter(path => DEVELOPMENT_DIRECTORIES.includes(path.split(sep)[0]));
}
