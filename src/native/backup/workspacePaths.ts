import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

/** In the cache, which Android can share from and which neither system backs up. */
export const WORKSPACE_PATH = `${CachesDirectoryPath}/backup`;

export function resolveWorkPath(workPath: string): string {
  return `${WORKSPACE_PATH}/${workPath}`;
}

export function resolveDocumentPath(documentPath: string): string {
  return `${DocumentDirectoryPath}/${documentPath}`;
}
