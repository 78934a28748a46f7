export type PermissionKind = 'camera' | 'microphone' | 'location' | 'notifications';

/** `undetermined` can show the system prompt. `denied` changes only in the phone's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  checkPermission(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
