import { useCallback } from 'react';
import type { IconName } from '../components/common';
import { useDialogs } from '../components/modals';
import type { PermissionKind, PermissionStatus } from '../services/platform/Permissions';
import { useServices } from './useServices';

export interface PermissionExplanation {
  icon: IconName;
  title: string;
  /** What the app does with the permission. */
  message: string;
  /** If set, a denied permission shows this with an Open Settings button. */
  deniedMessage?: string;
}

type RequestPermission = (
  kind: PermissionKind,
  explanation: PermissionExplanation,
) => Promise<PermissionStatus>;

/**
 * Returns a function that explains a permission before the system prompt appears.
 * It resolves `undetermined` when the user answers the explanation with "Not now".
 */
export function usePermissionRequest(): RequestPermission {
  const { permissions } = useServices();
  const { confirmAction } = useDialogs();

  return useCallback(
    async (kind, { icon, title, message, deniedMessage }) => {
      const dialog = { icon, title, cancelLabel: 'Not now' };
      let status = await permissions.checkPermission(kind);
      if (
        status === 'undetermined' &&
        (await confirmAction({ ...dialog, message, confirmLabel: 'Continue' }))
      ) {
        status = await permissions.requestPermission(kind);
      }
      if (
        status === 'denied' &&
        deniedMessage !== undefined &&
        (await confirmAction({ ...dialog, message: deniedMessage, confirmLabel: 'Open Settings' }))
      ) {
        await permissions.openSettings();
      }
      return status;
    },
    [confirmAction, permissions],
  );
}
