import { useCallback, useState } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import type { PermissionStatus } from '../../services/platform/Permissions';

interface CameraPermission {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  request(): Promise<void>;
}

/** Checks again on each return to the foreground, since the user may have been in Settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useForegroundEffect(
    useCallback(async () => setStatus(await permissions.checkPermission('camera')), [permissions]),
  );

  return { status, request: async () => setStatus(await permissions.requestPermission('camera')) };
}
