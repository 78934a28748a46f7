import type {
  PermissionKind,
  Permissions,
  PermissionStatus,
} from '../../src/services/platform/Permissions';
import { defineControl, logEvent, type PreviewControl } from '../controls/previewControls';
import { simulateAppSwitch } from './previewLifecycle';

function definePermissionControl(
  kind: PermissionKind,
  label: string,
): PreviewControl<PermissionStatus> {
  return defineControl({
    id: `${kind}Permission`,
    group: 'Permissions',
    label,
    options: ['undetermined', 'granted', 'denied'],
  });
}

const permissionControls = {
  camera: definePermissionControl('camera', 'Camera'),
  microphone: definePermissionControl('microphone', 'Microphone'),
  location: definePermissionControl('location', 'Location'),
  notifications: definePermissionControl('notifications', 'Notifications'),
};

export const previewPermissions: Permissions = {
  checkPermission: async kind => permissionControls[kind].getValue(),

  async requestPermission(kind) {
    if (permissionControls[kind].getValue() === 'undetermined') {
      logEvent(`Asked for the ${kind} permission`);
      permissionControls[kind].setValue('granted');
    }
    return permissionControls[kind].getValue();
  },

  async openSettings() {
    logEvent('Opened Settings, where the denied permissions were allowed');
    Object.values(permissionControls)
      .filter(control => control.getValue() === 'denied')
      .forEach(control => control.setValue('granted'));
    await simulateAppSwitch();
  },
};
