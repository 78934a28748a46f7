import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../src/services/platform/Permissions';

export class FakePermissions implements Permissions {
  statuses: Record<PermissionKind, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  /** The user's answer to the next system prompts. */
  promptAnswer: PermissionStatus = 'granted';

  checkPermission = async (kind: PermissionKind) => this.statuses[kind];

  requestPermission = jest.fn(async (kind: PermissionKind) => {
    if (this.statuses[kind] === 'undetermined') {
      this.statuses[kind] = this.promptAnswer;
    }
    return this.statuses[kind];
  });

  openSettings = jest.fn(async () => {});
}
